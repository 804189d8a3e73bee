import { StyleSheet, View } from 'react-native';
import Badge from '../Badge.jsx';
import NewAddressBadge from './NewAddressBadge.jsx';

/** A request's reference, and whatever is unusual about it. */
export default function RequestBadges({ request, children }) {
  return (
    <View style={styles.badges}>
      <Badge label={request.reference} icon="console" mono />
      {request.newAddress && <NewAddressBadge />}
      {request.test && <Badge label="Test" icon="flask-outline" />}
      {request.quiet && (
        <Badge label="Silenced" icon="bell-off-outline" tone="muted" />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
});
