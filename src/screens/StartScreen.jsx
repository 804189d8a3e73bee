import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/EmptyState.jsx';
import Mark from '../components/Mark.jsx';
import Screen from '../components/Screen.jsx';

export default function StartScreen({ failed, onRetry }) {
  return (
    <Screen headerless>
      {failed ? (
        <EmptyState
          icon="lock-alert-outline"
          title="Shellnod could not open its secure storage"
          message="Nothing is lost. Unlock the phone and try again, or restart it."
          action={{ title: 'Try again', onPress: onRetry }}
        />
      ) : (
        <View style={styles.middle}>
          <Mark size={96} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
