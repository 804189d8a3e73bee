import { useNavigation, useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { METHOD_LABELS, outcomeOf } from '../../data/outcomes.js';
import useLargeText from '../../hooks/useLargeText.js';
import { GUTTER } from '../../theme/metrics.js';
import { formatSessionType, loginName } from '../../utils/loginText.js';
import { clockTime } from '../../utils/times.js';
import untrusted from '../../utils/untrusted.js';
import Icon from '../Icon.jsx';
import Text from '../Text.jsx';
import Touchable from '../Touchable.jsx';

const END_REASONS = {
  timeout: 'No answer in time',
  withdrawn: 'The client hung up',
  unreachable: 'The server was cut off',
  refused: 'The key’s restrictions were unknown',
  tooMany: 'Too many logins were waiting',
  deniedLate: 'Denied too late to stop it',
};

const joined = parts =>
  parts
    .filter(Boolean)
    .map(part => ` · ${part}`)
    .join('');

export default function LogRow({ login }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  const { label, icon, tone } = outcomeOf(login);
  return (
    <Touchable
      testID="log-row"
      onPress={() => navigation.navigate('Request', { id: login.id })}
      style={styles.target}
    >
      <View style={[styles.row, { borderColor: colors.border }]}>
        <Icon name={icon} tone={tone} />
        <View style={styles.lines}>
          <View style={!isLargeText && styles.top}>
            <Text mono numberOfLines={isLargeText ? 4 : 2} style={styles.name}>
              {loginName(login)}
            </Text>
            <Text variant="detail" style={styles.time}>
              {clockTime(login.createdAt)}
            </Text>
          </View>
          <Text variant="detail">
            {formatSessionType(login.sessionType)} from{' '}
            <Text variant="detail" mono>
              {untrusted(login.sourceIp)}
            </Text>
            {joined([
              login.sessions > 1 && `${login.sessions} sessions`,
              login.test && 'test',
            ])}
          </Text>
          <Text variant="detail">
            <Text variant="detail" tone={tone} bold>
              {label}
            </Text>
            {joined([
              METHOD_LABELS[login.method],
              untrusted(login.decidedDeviceModel),
              END_REASONS[login.endReason],
            ])}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginHorizontal: -GUTTER, paddingHorizontal: GUTTER },
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  lines: { flex: 1, gap: 2 },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  name: { flexGrow: 1, flexShrink: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
