import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { REQUEST_LIFETIME_SEC } from '../../../common/limits.js';
import { RADIUS } from '../../theme/metrics.js';
import CountdownRing from '../CountdownRing.jsx';
import Text from '../Text.jsx';

const DEFAULT_HINT = 'Check it in your terminal.';
const HINTS_BY_SESSION_TYPE = {
  sftp: 'sftp and scp hide it, so check the address and time.',
  // Includes the connection guard, which cannot print to the client.
  other: 'If your terminal shows none, check the address and time.',
};

/** Shows the request's reference and a countdown to its `expiresAt`. */
export default function ReferencePanel({ request }) {
  const { colors } = useTheme();
  const spelling = [...request.reference].join(' ');
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <View style={styles.lines}>
        <Text variant="detail">Reference</Text>
        <Text variant="code" accessibilityHint={spelling} style={styles.code}>
          {request.reference}
        </Text>
        <Text variant="detail">
          {HINTS_BY_SESSION_TYPE[request.sessionType] ?? DEFAULT_HINT}
        </Text>
      </View>
      <CountdownRing
        expiresAt={request.expiresAt}
        durationSec={REQUEST_LIFETIME_SEC}
        size={72}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderRadius: RADIUS.large,
  },
  lines: { flex: 1 },
  code: { letterSpacing: 4 },
});
