import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { may } from '../../../common/permissions.js';
import { timeAgo } from '../../utils/times.js';
import untrusted from '../../utils/untrusted.js';
import Badge from '../Badge.jsx';
import Row from '../Row.jsx';
import SwipeRow from '../SwipeRow.jsx';
import { removeServer } from './serverActions.js';

export default function ServerRow({ server, group }) {
  const navigation = useNavigation();
  const row = (
    <Row
      mono
      icon="server-outline"
      maxTitleLines={2}
      title={untrusted(server.name)}
      detail={`Last contact ${timeAgo(server.lastContactAt)}`}
      onPress={() => navigation.navigate('Server', { id: server.id })}
    >
      {server.flags.length > 0 && (
        <View style={styles.flags}>
          {server.flags.map(flag => (
            <Badge key={flag.label} {...flag} />
          ))}
        </View>
      )}
    </Row>
  );
  return may(group.role, 'manageServers') ? (
    <SwipeRow label="Remove" onSwipe={() => removeServer(server)}>
      {row}
    </SwipeRow>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
});
