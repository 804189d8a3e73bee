import { useTheme } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS } from '../../theme/metrics.js';
import Text from '../Text.jsx';

const RISE = { from: 320, durationMs: 240 };

function useRise() {
  const [drop] = useState(() => new Animated.Value(RISE.from));
  const [isReduced, setIsReduced] = useState(null);

  useEffect(() => {
    if (isReduced === null) {
      AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
      return undefined;
    }
    const rise = Animated.timing(drop, {
      toValue: 0,
      duration: isReduced ? 0 : RISE.durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    rise.start();
    return () => rise.stop();
  }, [drop, isReduced]);

  return { transform: [{ translateY: drop }] };
}

/** A panel that rises from the bottom. `footer` does not scroll with the rest. */
export default function Sheet({ title, message, footer, style, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const rise = useRise();
  return (
    <Animated.View
      style={[
        styles.sheet,
        { backgroundColor: colors.card, paddingBottom: insets.bottom },
        rise,
        style,
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, footer && styles.aboveFooter]}
      >
        {title && (
          <View style={styles.head}>
            <Text variant="heading">{title}</Text>
            {message && <Text tone="muted">{message}</Text>}
          </View>
        )}
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
  },
  content: { gap: 16, padding: GUTTER },
  head: { gap: 4 },
  aboveFooter: { paddingBottom: 8 },
  footer: { padding: GUTTER, paddingTop: 12 },
});
