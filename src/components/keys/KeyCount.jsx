import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { FEW_KEYS_BELOW, KEYS_PER_SET } from '../../../common/limits.js';
import { RADIUS } from '../../theme/metrics.js';
import { dateAndTime } from '../../utils/times.js';
import Text from '../Text.jsx';

export default function KeyCount({ unused, setCreatedAt }) {
  const { colors } = useTheme();
  const ink = unused < FEW_KEYS_BELOW ? colors.warning : colors.primary;
  return (
    <View
      accessible
      style={[styles.panel, { backgroundColor: colors.surface }]}
    >
      <Text variant="title">
        {unused} of {KEYS_PER_SET} unused
      </Text>
      <View aria-hidden style={styles.meter}>
        {Array.from({ length: KEYS_PER_SET }, (_, index) => (
          <View
            key={index}
            style={[
              styles.notch,
              { backgroundColor: index < unused ? ink : colors.border },
            ]}
          />
        ))}
      </View>
      <Text variant="detail">Set made on {dateAndTime(setCreatedAt)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12, padding: 16, borderRadius: RADIUS.large },
  meter: { flexDirection: 'row', gap: 4 },
  notch: { flex: 1, height: 8, borderRadius: 4 },
});
