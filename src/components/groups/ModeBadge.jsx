import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MODE_TERMS } from '../../data/groupTerms.js';
import { RADIUS } from '../../theme/metrics.js';
import Badge from '../Badge.jsx';

/** Outlined, because a group's head has the same ground as a badge. */
export default function ModeBadge({ mode }) {
  const { colors } = useTheme();
  const terms = MODE_TERMS[mode];
  return (
    <View style={[styles.outline, { borderColor: colors[terms.tone] }]}>
      <Badge {...terms} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.small,
  },
});
