import { useTheme } from '@react-navigation/native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, TARGET } from '../theme/metrics.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/** `kind` is 'solid', 'outline' or 'plain'. */
export default function Button({
  title,
  label = title,
  kind = 'solid',
  tone = 'primary',
  icon,
  busy = false,
  disabled = false,
  maxFontScale,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const isSolid = kind === 'solid';
  const contentTone = isSolid ? 'onPrimary' : tone;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      pressedStyle={isSolid ? styles.pressed : undefined}
      style={[
        styles.button,
        styles[kind],
        isSolid
          ? { backgroundColor: colors[tone] }
          : { borderColor: colors.outline },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[contentTone]} />}
      {icon && !busy && <Icon name={icon} size={20} tone={contentTone} />}
      <Text
        bold
        center
        maxFontSizeMultiplier={maxFontScale}
        tone={contentTone}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.large,
  },
  outline: { borderWidth: 1 },
  plain: { minHeight: TARGET },
  title: { flexShrink: 1 },
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.4 },
});
