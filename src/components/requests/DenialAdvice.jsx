import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { DENIAL_STEPS } from '../../data/resultTexts.js';
import { RADIUS } from '../../theme/metrics.js';
import untrusted from '../../utils/untrusted.js';
import Text from '../Text.jsx';

export default function DenialAdvice({ login }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.warningSoft }]}>
      <Text bold tone="warning">
        Someone passed SSH authentication as{' '}
        <Text bold mono tone="warning">
          {untrusted(login.unixUser)}
        </Text>
      </Text>
      <Text variant="detail" tone="text">
        If it was not you or a colleague, a stranger holds a working key or
        password.
      </Text>
      {DENIAL_STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant="detail" tone="warning" bold>
            {index + 1}.
          </Text>
          <Text variant="detail" tone="text" style={styles.words}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, padding: 16, borderRadius: RADIUS.large },
  step: { flexDirection: 'row', gap: 8 },
  words: { flex: 1 },
});
