import { useTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { world } from '../services/world.js';
import { RADIUS } from '../theme/metrics.js';
import { attempt } from '../utils/toasts.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/** A large code that a tap copies. `small` is for a command. */
export default function CopyableCode({ code, label, copyText = code, small }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${label}: ${code}`}
      accessibilityHint="Copies it"
      onPress={() => attempt(() => world.clipboard.copy(copyText), 'Copied')}
      pressedStyle={{ backgroundColor: colors.border }}
      style={[styles.panel, { backgroundColor: colors.surface }]}
    >
      <Text
        variant={small ? 'detail' : 'code'}
        tone="text"
        mono
        style={small ? styles.command : styles.code}
      >
        {code}
      </Text>
      <Icon name="content-copy" size={20} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 16,
    borderRadius: RADIUS.large,
  },
  code: { flexShrink: 1 },
  command: { flex: 1 },
});
