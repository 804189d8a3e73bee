import { useNavigation, useTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import useConnectionStore from '../stores/useConnectionStore.js';
import { MAX_BAR_FONT_SCALE, RADIUS } from '../theme/metrics.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/** Renders only while offline, and opens the offline code for `serverId`. */
export default function OfflineBanner({ serverId }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const offline = useConnectionStore(connection => connection.offline);
  if (!offline) {
    return null;
  }
  return (
    <Touchable
      aria-live="polite"
      onPress={() => navigation.navigate('OfflineCode', { serverId })}
      style={[styles.banner, { backgroundColor: colors.warningSoft }]}
    >
      <Icon name="cloud-off-outline" size={20} tone="warning" />
      <Text
        variant="detail"
        tone="warning"
        bold
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        No connection — use offline code
      </Text>
      <Icon name="chevron-right" size={20} tone="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.large,
  },
  text: { flex: 1 },
});
