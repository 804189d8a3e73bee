import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openSheet } from '../../stores/useSheetStore.js';
import matchesSearch from '../../utils/matchesSearch.js';
import Button from '../Button.jsx';
import Icon from '../Icon.jsx';
import Row from '../Row.jsx';
import SearchField, { WORTH_SEARCHING } from '../SearchField.jsx';
import Text from '../Text.jsx';
import choose from './choose.jsx';
import Sheet from './Sheet.jsx';

const MOST_SHOWN = 50;

function SearchableMenu({ title, options, selected, close }) {
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, detail }) =>
    matchesSearch(search, label, detail),
  );
  const leftOut = matches.length - MOST_SHOWN;
  return (
    <Sheet
      title={title}
      style={styles.sheet}
      footer={<Button kind="outline" title="Cancel" onPress={close} />}
    >
      <SearchField label="Search" value={search} onChange={setSearch} />
      <View>
        {matches.slice(0, MOST_SHOWN).map(({ value, label, detail }) => (
          <Row
            key={value}
            title={label}
            detail={detail}
            accessibilityState={{ selected: value === selected }}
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
      {leftOut > 0 && (
        <Text variant="detail" center>
          Search to find the other {leftOut}.
        </Text>
      )}
    </Sheet>
  );
}

/** `choose`, for options that may run into the hundreds. */
export default function pick(menu) {
  return menu.options.length < WORTH_SEARCHING
    ? choose(menu)
    : openSheet(SearchableMenu, menu);
}

// One height, so that the search field stays put while the matches thin out.
const styles = StyleSheet.create({ sheet: { height: 680 } });
