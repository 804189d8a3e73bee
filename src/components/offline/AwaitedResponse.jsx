import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import Text from '../Text.jsx';

/** Holds the response's place, and says what it is waiting for. */
export default function AwaitedResponse({ message }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <Text aria-hidden variant="code" tone="muted">
        ···· ····
      </Text>
      <Text variant="detail" center>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    // As high as the response and its ring, so that nothing below them jumps.
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    borderRadius: RADIUS.large,
  },
});
