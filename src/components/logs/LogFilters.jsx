import { format, isSameDay, isThisYear } from 'date-fns';
import { ScrollView, StyleSheet } from 'react-native';
import { optionsFrom } from '../../data/groupTerms.js';
import { OUTCOMES } from '../../data/outcomes.js';
import useFleet from '../../hooks/useFleet.js';
import { openSheet } from '../../stores/useSheetStore.js';
import { GUTTER } from '../../theme/metrics.js';
import untrusted from '../../utils/untrusted.js';
import IconButton from '../IconButton.jsx';
import choose from '../sheets/choose.jsx';
import DateRangeSheet from './DateRangeSheet.jsx';
import FilterChip from './FilterChip.jsx';

const asOption = ({ id, name }) => ({ value: id, label: untrusted(name) });

const day = time => format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy');

function rangeLabel({ from, to }) {
  if (from && to) {
    return isSameDay(from, to) ? day(from) : `${day(from)} – ${day(to)}`;
  }
  return from ? `From ${day(from)}` : to && `Until ${day(to)}`;
}

function OptionFilter({
  name,
  allLabel,
  allIcon,
  options,
  selected = null,
  onPick,
}) {
  const option = options.find(({ value }) => value === selected);

  async function openMenu() {
    const all = { value: null, label: allLabel, icon: allIcon };
    const value = await choose({
      title: name,
      options: [all, ...options],
      selected,
    });
    if (value !== undefined) {
      onPick(value);
    }
  }

  return (
    <FilterChip
      name={name}
      chosen={selected && (option?.label ?? 'Removed')}
      onPress={openMenu}
    />
  );
}

/** `filters` holds only those that are set. */
export default function LogFilters({ filters, onChange }) {
  const { groups = [], servers = [] } = useFleet().data ?? {};
  const { groupId, serverId, status, from, to } = filters;
  const serverOptions = servers
    .filter(server => !groupId || server.groupId === groupId)
    .map(server => ({
      ...asOption(server),
      detail: groups.find(({ id }) => id === server.groupId)?.name,
    }));

  function updateFilters(changes) {
    const entries = Object.entries({ ...filters, ...changes });
    onChange(Object.fromEntries(entries.filter(([, value]) => value)));
  }

  async function askForDates() {
    const range = await openSheet(DateRangeSheet, { title: 'Dates', from, to });
    if (range) {
      updateFilters(range);
    }
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {Object.keys(filters).length > 0 && (
        <IconButton
          icon="filter-remove-outline"
          label="Clear filters"
          onPress={() => onChange({})}
        />
      )}
      <OptionFilter
        name="Group"
        allLabel="All groups"
        options={groups.map(asOption)}
        selected={groupId}
        onPick={id => updateFilters({ groupId: id, serverId: null })}
      />
      <OptionFilter
        name="Server"
        allLabel="All servers"
        options={serverOptions}
        selected={serverId}
        onPick={id => updateFilters({ serverId: id })}
      />
      <OptionFilter
        name="Outcome"
        allLabel="All outcomes"
        allIcon="format-list-bulleted"
        options={optionsFrom(OUTCOMES)}
        selected={status}
        onPick={value => updateFilters({ status: value })}
      />
      <FilterChip
        name="Dates"
        chosen={rangeLabel(filters)}
        onPress={askForDates}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 4 },
});
