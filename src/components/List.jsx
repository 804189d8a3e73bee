import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../theme/metrics.js';
import PullToRefresh from './PullToRefresh.jsx';

const idOf = item => item.id;

// Left on, it would hold the old first row in place and hide a new one above it.
const NO_ANCHOR = { disabled: true };

/** A long list of rows with ids, in a screen that does not scroll by itself. */
export default function List({ onRefresh, ...listProps }) {
  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
});
