import { useTheme } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';

/** The View carries `label`, because the native indicator ignores aria-label. */
export default function Spinner({ label, size }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <View aria-hidden>
        <ActivityIndicator size={size} color={colors.primary} />
      </View>
    </View>
  );
}
