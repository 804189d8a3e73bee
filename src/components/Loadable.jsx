import { StyleSheet, View } from 'react-native';
import useSlow from '../hooks/useSlow.js';
import useSubmit from '../hooks/useSubmit.js';
import EmptyState from './EmptyState.jsx';
import SlowNote from './SlowNote.jsx';
import Spinner from './Spinner.jsx';

/** Renders `children(remote.data)`, or a loading or error state while it is null. */
export default function Loadable({ remote, children }) {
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
      <Spinner label="Loading" size="large" />
      {slow && <SlowNote />}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, justifyContent: 'center', gap: 16, padding: 24 },
});
