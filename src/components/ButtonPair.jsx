import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import useLargeText from '../hooks/useLargeText.js';

/** Buttons side by side at equal width, or stacked when the text is large. */
export default function ButtonPair({ children }) {
  const isHorizontal = !useLargeText();
  return (
    <View style={[styles.pair, isHorizontal && styles.sideBySide]}>
      {Children.map(children, button => (
        <View style={isHorizontal && styles.half}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 12 },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
