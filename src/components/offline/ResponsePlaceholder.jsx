import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import Text from '../Text.jsx';

/** Reserves the response's space. `children` say what is still required. */
export default function ResponsePlaceholder({ children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <Text aria-hidden variant="code" tone="muted">
        ···· ····
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    // The height of OfflineResponse, so that the content below does not shift.
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    borderRadius: RADIUS.large,
  },
});
