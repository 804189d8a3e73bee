import { useTheme } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme/metrics.js';
import Text from './Text.jsx';

const STARTS_AT = 16;
const COUNTS_AT = 96;

/** A swipe to the left does what the row's visible control does. */
export default function SwipeRow({ label, onSwipe, children }) {
  const { colors } = useTheme();
  const [swiping, setSwiping] = useState(false);
  const [shift] = useState(() => new Animated.Value(0));
  const action = useRef(onSwipe);
  useEffect(() => {
    action.current = onSwipe;
  });

  const [{ panHandlers }] = useState(() => {
    const slideBack = () =>
      Animated.timing(shift, {
        toValue: 0,
        duration: 160,
        useNativeDriver: false,
      }).start(() => setSwiping(false));
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        -dx > Math.max(STARTS_AT, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) => shift.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: slideBack,
      onPanResponderRelease(_, { dx }) {
        slideBack();
        if (-dx > COUNTS_AT) {
          action.current();
        }
      },
    });
  });

  return (
    <View style={styles.frame} {...panHandlers}>
      {swiping && (
        <View
          aria-hidden
          style={[styles.behind, { backgroundColor: colors.danger }]}
        >
          <Text bold tone="onPrimary">
            {label}
          </Text>
        </View>
      )}
      <Animated.View
        style={[
          styles.front,
          swiping && [
            styles.untouchable,
            { backgroundColor: colors.background },
          ],
          { transform: [{ translateX: shift }] },
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -GUTTER, overflow: 'hidden', userSelect: 'none' },
  front: { paddingHorizontal: GUTTER },
  untouchable: { pointerEvents: 'none' },
  behind: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
  },
});
