import { useTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const SIZE = 56;

export default function AddButton({ label, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      pressedStyle={styles.pressed}
      style={[
        styles.button,
        {
          backgroundColor: colors.primary,
          boxShadow: `0 4px 12px -4px ${colors.scrim}`,
        },
      ]}
    >
      <Icon name="plus" size={28} tone="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.8 },
});
