import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme/metrics.js';

/** What stays in place above a list: its search, filters and banners. */
export default function ListTools({ children }) {
  return <View style={styles.tools}>{children}</View>;
}

const styles = StyleSheet.create({
  tools: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8 },
});
