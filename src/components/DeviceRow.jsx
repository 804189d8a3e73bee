import { StyleSheet, View } from 'react-native';
import { dateAndTime, timeAgo } from '../utils/times.js';
import untrusted from '../utils/untrusted.js';
import Badge from './Badge.jsx';
import Button from './Button.jsx';
import Row from './Row.jsx';
import SwipeRow from './SwipeRow.jsx';
import Text from './Text.jsx';

export default function DeviceRow({ device, busy, onRevoke }) {
  const model = untrusted(device.model);
  const os = untrusted(device.os);
  return (
    <SwipeRow label="Revoke" onSwipe={onRevoke}>
      <Row
        icon="cellphone"
        title={model}
        detail={
          device.current
            ? os
            : `${os} · last seen ${timeAgo(device.lastSeenAt)}`
        }
        control={
          <Button
            kind="plain"
            tone="danger"
            title="Revoke"
            label={`Revoke ${device.current ? 'this phone' : model}`}
            busy={busy}
            onPress={onRevoke}
          />
        }
      >
        <Text variant="caption">Added {dateAndTime(device.createdAt)}</Text>
        {device.current && (
          <View style={styles.badge}>
            <Badge icon="check" label="This phone" />
          </View>
        )}
      </Row>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: 4 } });
