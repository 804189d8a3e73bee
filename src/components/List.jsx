import { useTheme } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { RefreshControl, StyleSheet } from 'react-native';
import useSubmit from '../hooks/useSubmit.js';
import { GUTTER } from '../theme/metrics.js';

const idOf = item => item.id;

// Left on, it would hold the old first row in place and hide a new one above it.
const NO_ANCHOR = { disabled: true };

/** A long list of rows with ids, in a screen that does not scroll by itself. */
export default function List({ onRefresh, ...list }) {
  const { colors } = useTheme();
  const pull = useSubmit(() => onRefresh());
  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={pull.busy}
          onRefresh={pull.submit}
          tintColor={colors.muted}
        />
      }
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
});
