import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Text from './Text.jsx';

/** A label and its value. A long value moves to lines of its own. */
export default function Fact({ label, value, mono, children }) {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.fact, { borderColor: colors.border }]}>
      <Text variant="detail">{label}</Text>
      <View style={styles.value}>
        {children}
        <Text mono={mono} style={styles.text}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 16,
    rowGap: 2,
    paddingVertical: 11,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
});
