import { useTheme } from '@react-navigation/native';
import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme/metrics.js';

/** Whatever can be tapped: it has a role, fits a thumb and shows the press. */
export default function Touchable({ style, pressedStyle, ...props }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? { backgroundColor: colors.surface }),
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
});
