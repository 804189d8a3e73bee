import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import useSecondsLeft from '../hooks/useSecondsLeft.js';
import { minutesAndSeconds } from '../utils/times.js';
import Text from './Text.jsx';

const URGENT_SHARE = 1 / 6;

/** The only part of a screen that redraws each second. */
export default function CountdownRing({ expiresAt, durationSec, size = 56 }) {
  const { colors } = useTheme();
  const seconds = Math.min(useSecondsLeft(expiresAt), durationSec);
  const tone = seconds <= durationSec * URGENT_SHARE ? 'warning' : 'primary';
  return (
    <View accessible role="timer" aria-label={`${seconds} seconds left`}>
      {/* Left to play, the ring would count frames and drift from the clock. */}
      <CountdownCircleTimer
        key={seconds}
        duration={durationSec}
        initialRemainingTime={seconds}
        size={size}
        strokeWidth={size / 14}
        colors={colors[tone]}
        trailColor={colors.border}
      >
        {() => (
          <Text
            variant={size < 64 ? 'caption' : 'body'}
            tone={tone}
            bold
            maxFontSizeMultiplier={1.2}
            style={styles.digits}
          >
            {minutesAndSeconds(seconds)}
          </Text>
        )}
      </CountdownCircleTimer>
    </View>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
