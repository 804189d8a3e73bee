import { useTheme } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement.js';
import { MONO, RADIUS } from '../theme/metrics.js';
import FieldLabel from './FieldLabel.jsx';
import Icon from './Icon.jsx';
import IconButton from './IconButton.jsx';
import Text from './Text.jsx';

/** `problem(text, values)` returns the message to show, or undefined. */
export default function Field({
  control,
  name,
  label,
  hint,
  problem,
  secret = false,
  mono,
  accessory,
  style,
  ...input
}) {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (text, values) => problem?.(text ?? '', values) },
  });
  const error = fieldState.error?.message;
  const normalBorderColor = focused ? colors.primary : colors.outline;
  const borderColor = error ? colors.danger : normalBorderColor;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <View
        style={[
          styles.box,
          { borderColor, outlineColor: borderColor },
          focused && styles.focused,
        ]}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            field.onBlur();
          }}
          autoCapitalize="none"
          autoCorrect={false}
          // Keeps the keyboard open while the focus moves to the next field.
          submitBehavior={
            input.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'
          }
          secureTextEntry={secret && !revealed}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          style={[
            styles.input,
            { color: colors.text },
            mono && styles.mono,
            style,
          ]}
          {...input}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what you typed' : 'Show what you typed'}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {accessory}
      </View>
      {error ? (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle-outline" size={18} tone="danger" />
          <Text variant="detail" tone="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : (
        hint && <Text variant="detail">{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 12,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  mono: { fontFamily: MONO },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
