import { useTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { world } from '../services/world.js';
import { RADIUS } from '../theme/metrics.js';
import { attempt } from '../utils/toasts.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** A panel that shows `children`, and copies `text` when tapped. */
export default function CopyButton({ label, text, children }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Copies it"
      onPress={() => attempt(() => world.clipboard.copy(text), 'Copied')}
      pressedStyle={{ backgroundColor: colors.border }}
      style={[styles.panel, { backgroundColor: colors.surface }]}
    >
      {children}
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
});
