import { useTheme } from '@react-navigation/native';
import { Text as NativeText, StyleSheet } from 'react-native';
import { MONO } from '../theme/metrics.js';

const MUTED = ['detail', 'caption'];
const HEADINGS = ['title', 'heading'];

// What is large already grows less, so that it still fits a narrow phone.
const MAX_FONT_SCALES = { title: 1.4, code: 1.2 };

export default function Text({
  variant = 'body',
  tone = MUTED.includes(variant) ? 'muted' : 'text',
  mono,
  bold,
  center,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? 2,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles[variant],
        { color: colors[tone] },
        mono && styles.mono,
        bold && styles.bold,
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  code: { fontSize: 32, lineHeight: 40, fontWeight: '700', fontFamily: MONO },
  mono: { fontFamily: MONO },
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
});
