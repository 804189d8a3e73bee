import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useSheetStore from '../../stores/useSheetStore.js';

/**
 * Renders the open sheets over `children`. It is an overlay rather than a
 * Modal, because a Modal's native window would cover incoming requests and
 * toasts, and would sit outside the app's KeyboardAvoidingView.
 */
export default function SheetHost({ children }) {
  const { colors } = useTheme();
  const sheets = useSheetStore(store => store.sheets);
  const topSheet = sheets.at(-1);

  return (
    <>
      <View
        // A flattened view would reparent the screens when aria-hidden changes.
        collapsable={false}
        aria-hidden={sheets.length > 0}
        style={styles.fill}
      >
        {children}
      </View>
      {sheets.map(({ key, Content, props, close }) => (
        // A covered sheet stays mounted, so that it keeps its form state.
        <View
          key={key}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.scrim },
            key !== topSheet.key && styles.hidden,
          ]}
        >
          <Content {...props} close={close} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
