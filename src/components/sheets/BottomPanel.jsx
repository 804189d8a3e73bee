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

const SLIDE_DISTANCE = 320;
const SLIDE_DURATION_MS = 240;

function useSlideInStyle() {
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  const [isMotionReduced, setIsMotionReduced] = useState(null);

  useEffect(() => {
    if (isMotionReduced === null) {
      AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
      return undefined;
    }
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY, isMotionReduced]);

  return { transform: [{ translateY }] };
}

/** Slides in from the bottom edge. `children` scroll and `footer` is fixed. */
export default function BottomPanel({ footer, style, children, ...viewProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const slideInStyle = useSlideInStyle();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight - viewportHeight > 1;
  const frameStyle = {
    backgroundColor: colors.card,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Animated.View
      style={[styles.panel, frameStyle, slideInStyle, style]}
      {...viewProps}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={[styles.content, footer && styles.aboveFooter]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View
          style={[
            styles.footer,
            { borderColor: isScrollable ? colors.border : colors.card },
          ]}
        >
          {footer}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
  },
  content: { gap: 16, padding: GUTTER },
  aboveFooter: { paddingBottom: 8 },
  footer: {
    padding: GUTTER,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
