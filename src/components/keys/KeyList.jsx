import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { world } from '../../services/world.js';
import { RADIUS } from '../../theme/metrics.js';
import { attempt } from '../../utils/toasts.js';
import Button from '../Button.jsx';
import Text from '../Text.jsx';
import Touchable from '../Touchable.jsx';

const copy = (text, done) => attempt(() => world.clipboard.copy(text), done);

function KeyLine({ number, emergencyKey, hidden }) {
  const { colors } = useTheme();
  const spelling = hidden ? 'Hidden' : [...emergencyKey].join(' ');
  return (
    <Touchable
      aria-label={`Key ${number}: ${hidden ? 'hidden' : emergencyKey}`}
      accessibilityHint={`${spelling}. Copies it.`}
      onPress={() => copy(emergencyKey, `Key ${number} copied`)}
      pressedStyle={{ backgroundColor: colors.border }}
      style={[
        styles.line,
        number > 1 && styles.ruled,
        { borderColor: colors.border },
      ]}
    >
      <Text
        variant="detail"
        mono
        maxFontSizeMultiplier={1.2}
        style={styles.number}
      >
        {number}
      </Text>
      <Text variant="code" style={styles.key}>
        {hidden ? emergencyKey.replace(/\w/g, '•') : emergencyKey}
      </Text>
    </Touchable>
  );
}

/** Numbered and ruled, so that the eye finds its place again after each key. */
export default function KeyList({ keys, hidden }) {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      <View style={[styles.paper, { backgroundColor: colors.surface }]}>
        {keys.map((key, index) => (
          <KeyLine
            key={index}
            number={index + 1}
            emergencyKey={key}
            hidden={hidden}
          />
        ))}
      </View>
      <Button
        kind="plain"
        icon="content-copy"
        title="Copy all"
        onPress={() => copy(keys.join('\n'), 'All keys copied')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  paper: { borderRadius: RADIUS.large, overflow: 'hidden' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    minHeight: 48,
    paddingRight: 12,
  },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  number: { width: 24, textAlign: 'right' },
  key: { fontSize: 24, lineHeight: 32, letterSpacing: 2 },
});
