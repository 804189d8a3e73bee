import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

export default function Badge({ label, icon, tone = 'primary', mono }) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text
          variant="caption"
          tone={tone}
          bold
          mono={mono}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as narrow as its words, in a row or in a column.
  line: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADIUS.small,
  },
  label: { flexShrink: 1 },
});
