import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const STACK_ABOVE_FONT_SCALE = 1.25;

/** Buttons side by side at equal width, or stacked when the text is large. */
export default function ButtonPair({ children }) {
  const fits = useWindowDimensions().fontScale <= STACK_ABOVE_FONT_SCALE;
  return (
    <View style={[styles.pair, fits && styles.sideBySide]}>
      {Children.map(children, button => (
        <View style={fits && styles.half}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 12 },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
