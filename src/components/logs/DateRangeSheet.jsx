import { endOfDay, format, startOfDay } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';
import { dateRangeProblem } from '../../../common/inputRules.js';
import { world } from '../../services/world.js';
import Banner from '../Banner.jsx';
import Button from '../Button.jsx';
import ButtonPair from '../ButtonPair.jsx';
import Row from '../Row.jsx';
import Sheet from '../sheets/Sheet.jsx';

const ENDS = {
  from: { title: 'Start date', icon: 'calendar-start', edgeOf: startOfDay },
  to: { title: 'End date', icon: 'calendar-end', edgeOf: endOfDay },
};

/** Closes with `{from, to}`: whole days in the phone's time zone, or null. */
export default function DateRangeSheet({ title, from, to, close }) {
  const [range, setRange] = useState({ from, to });
  const [picking, setPicking] = useState(null);
  const [today] = useState(() => new Date());
  const problem = dateRangeProblem(range.from, range.to);

  function setDay(day) {
    setRange({ ...range, [picking]: ENDS[picking].edgeOf(day).toISOString() });
    setPicking(null);
  }

  return (
    <Sheet
      title={title}
      onCancel={close}
      footer={
        <ButtonPair>
          <Button
            kind="outline"
            title="All dates"
            onPress={() => close({ from: null, to: null })}
          />
          <Button
            title="Apply"
            disabled={Boolean(problem)}
            onPress={() => close(range)}
          />
        </ButtonPair>
      }
    >
      <View>
        {Object.entries(ENDS).map(([end, row]) => (
          <Row
            key={end}
            icon={row.icon}
            title={row.title}
            detail={range[end] ? format(range[end], 'EEE d MMM yyyy') : 'Any'}
            onPress={() => setPicking(end)}
          />
        ))}
      </View>
      {problem && <Banner tone="danger" message={problem} />}
      {picking && (
        <world.datePicker
          key={picking}
          title={ENDS[picking].title}
          value={startOfDay(range[picking] ?? today)}
          maximumDate={today}
          onPick={setDay}
          onCancel={() => setPicking(null)}
        />
      )}
    </Sheet>
  );
}
