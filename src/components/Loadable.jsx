import { useTheme } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useSlow from '../hooks/useSlow.js';
import useSubmit from '../hooks/useSubmit.js';
import EmptyState from './EmptyState.jsx';
import SlowNote from './SlowNote.jsx';

/** Calls `children` with a remote's data, and stands in until there is some. */
export default function Loadable({ remote, children }) {
  const { colors } = useTheme();
  const { data, error, refresh } = remote;
  const slow = useSlow(data === null && !error);
  const retry = useSubmit(() => refresh());

  if (data !== null) {
    return children(data);
  }
  if (error) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        tone="muted"
        title="This could not be loaded"
        message={error.message}
        action={{ title: 'Try again', onPress: retry.submit, busy: retry.busy }}
      />
    );
  }
  return (
    <View style={styles.waiting}>
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.primary}
      />
      {slow && <SlowNote />}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, justifyContent: 'center', gap: 16, padding: 24 },
});
