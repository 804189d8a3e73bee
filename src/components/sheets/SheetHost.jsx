import { useTheme } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useSheetStore from '../../stores/useSheetStore.js';
import { TARGET } from '../../theme/metrics.js';

const LINGER_MS = 80;

/**
 * The one Modal that all sheets share. iOS presents no second one, not even
 * while the first is leaving, so it lingers in case one sheet leads to another.
 */
export default function SheetHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheets = useSheetStore(store => store.sheets);
  const top = sheets.at(-1);
  const isOpen = top !== undefined;
  const [lingers, setLingers] = useState(false);

  useEffect(() => {
    if (isOpen) {
      setLingers(true);
      return undefined;
    }
    const timer = setTimeout(() => setLingers(false), LINGER_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (!isOpen && !lingers) {
    return null;
  }
  // A tap that puts the keyboard away must not also lose what was typed.
  const dismiss = () =>
    Keyboard.isVisible() ? Keyboard.dismiss() : top?.close();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={top?.props?.title ?? 'Dialog'}
      onRequestClose={dismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={dismiss}
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={dismiss}
          style={[styles.fill, { minHeight: insets.top + TARGET }]}
        />
        {sheets.map(({ key, Content, props, close }) => (
          // A covered sheet stays mounted, and keeps what was typed into it.
          <View
            key={key}
            style={key === top.key ? styles.shown : styles.covered}
          >
            <Content {...props} close={close} />
          </View>
        ))}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shown: { flexShrink: 1 },
  covered: { display: 'none' },
});
