import { useTheme } from '@react-navigation/native';
import { RefreshControl } from 'react-native';
import useSubmit from '../hooks/useSubmit.js';

/**
 * A themed RefreshControl that spins until `onRefresh` resolves. On Android,
 * ScrollView passes its own native view and layout style in `props`.
 */
export default function PullToRefresh({ onRefresh, ...props }) {
  const { colors } = useTheme();
  const refresh = useSubmit(() => onRefresh());
  return (
    <RefreshControl
      refreshing={refresh.busy}
      onRefresh={refresh.submit}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
