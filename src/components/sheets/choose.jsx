import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openSheet } from '../../stores/useSheetStore.js';
import matchesSearch from '../../utils/matchesSearch.js';
import Icon from '../Icon.jsx';
import Row from '../Row.jsx';
import SearchField, { MIN_SEARCHABLE_COUNT } from '../SearchField.jsx';
import Text from '../Text.jsx';
import Sheet from './Sheet.jsx';

const MAX_VISIBLE_OPTIONS = 50;

function Menu({ title, options, selected, close }) {
  const [search, setSearch] = useState('');
  const isLong = options.length >= MIN_SEARCHABLE_COUNT;
  const matches = options.filter(({ label, detail }) =>
    matchesSearch(search, label, detail),
  );
  const omittedCount = matches.length - MAX_VISIBLE_OPTIONS;
  return (
    <Sheet title={title} style={isLong && styles.long} onCancel={close}>
      {isLong && (
        <SearchField label="Search" value={search} onChange={setSearch} />
      )}
      <View>
        {matches
          .slice(0, MAX_VISIBLE_OPTIONS)
          .map(({ value, label, detail, icon }) => (
            <Row
              key={value}
              title={label}
              detail={detail}
              icon={icon}
              label={
                value === selected
                  ? [label, detail, 'selected'].filter(Boolean).join(', ')
                  : undefined
              }
              trailing={value === selected && <Icon name="check" />}
              onPress={() => close(value)}
            />
          ))}
      </View>
      {matches.length === 0 && (
        <Text variant="detail" center>
          Nothing has that name.
        </Text>
      )}
      {omittedCount > 0 && (
        <Text variant="detail" center>
          Search to find the other {omittedCount}.
        </Text>
      )}
    </Sheet>
  );
}

/** A menu of any length. Resolves to the chosen option's value, or to undefined. */
export default function choose(menu) {
  return openSheet(Menu, menu);
}

// One height, so that the search field stays put while the matches thin out.
const styles = StyleSheet.create({ long: { height: 680 } });
