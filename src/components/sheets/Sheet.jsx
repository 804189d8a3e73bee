import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import useBackButton from '../../hooks/useBackButton.js';
import { TARGET } from '../../theme/metrics.js';
import IconButton from '../IconButton.jsx';
import Text from '../Text.jsx';
import BottomPanel from './BottomPanel.jsx';

/**
 * A modal bottom sheet. `onCancel` adds a close button. `onDismiss` handles a
 * tap on the backdrop and Android's back button.
 */
export default function Sheet({
  title,
  message,
  onCancel,
  onDismiss = onCancel,
  children,
  ...panelProps
}) {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  useBackButton(onDismiss);

  function handleBackdropPress() {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onDismiss();
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={handleBackdropPress}
        style={[styles.fill, { minHeight: insets.top + TARGET }]}
      />
      <BottomPanel
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={() => onDismiss()}
        {...panelProps}
      >
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <Text variant="heading" style={styles.fill}>
              {title}
            </Text>
            {onCancel && (
              <View style={styles.closeButton}>
                <IconButton
                  icon="close"
                  label="Cancel"
                  tone="muted"
                  onPress={() => onCancel()}
                />
              </View>
            )}
          </View>
          {message && <Text tone="muted">{message}</Text>}
        </View>
        {children}
      </BottomPanel>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 },
  // Aligns the icon, not its larger touch target, with the title and gutter.
  closeButton: { margin: -10 },
});
