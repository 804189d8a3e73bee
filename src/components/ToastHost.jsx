import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import { GUTTER, RADIUS } from '../theme/metrics.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

const ABOVE_TAB_BAR = 88;

function Message({ icon, ground, text }) {
  const { colors } = useTheme();
  return (
    <View
      role="status"
      style={[styles.toast, { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon} size={20} tone="onPrimary" />
      <Text variant="detail" tone="onPrimary" bold style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const KINDS = {
  success: ({ text1 }) => <Message icon="check" ground="text" text={text1} />,
  error: ({ text1 }) => (
    <Message icon="alert-circle-outline" ground="danger" text={text1} />
  ),
};

/** Toasts ignore touches, so that the controls below them stay usable. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={styles.anchor}>
      <ToastManager
        config={KINDS}
        useModal={false}
        showProgressBar={false}
        position="bottom"
        bottomOffset={insets.bottom + ABOVE_TAB_BAR}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: GUTTER,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.large,
  },
  text: { flexShrink: 1 },
});
