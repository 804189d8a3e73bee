import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import Icon from '../Icon.jsx';
import Text from '../Text.jsx';
import Touchable from '../Touchable.jsx';

/** Shows the filter's `name` until something is `chosen`. */
export default function FilterChip({ name, chosen, onPress }) {
  const { colors } = useTheme();
  const ink = chosen ? 'onPrimary' : 'text';
  const ground = chosen ? colors.primary : colors.surface;
  return (
    <Touchable
      aria-label={`${name}: ${chosen ?? 'all'}`}
      onPress={onPress}
      pressedStyle={styles.pressed}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: ground }]}>
        <Text
          variant="detail"
          tone={ink}
          bold
          numberOfLines={1}
          style={styles.label}
        >
          {chosen ?? name}
        </Text>
        <Icon name="menu-down" size={18} tone={ink} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 200 },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingRight: 4,
    paddingVertical: 8,
    borderRadius: RADIUS.small,
  },
  label: { flexShrink: 1 },
});
