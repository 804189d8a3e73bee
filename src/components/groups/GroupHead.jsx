import { useNavigation, useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme/metrics.js';
import Icon from '../Icon.jsx';
import Text from '../Text.jsx';
import Touchable from '../Touchable.jsx';
import groupSummary from './groupSummary.js';
import ModeBadge from './ModeBadge.jsx';

/** Stands above a group's servers, and opens the group. */
export default function GroupHead({ group }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOwn = group.role === 'owner';
  return (
    <View style={styles.spacing}>
      <Touchable
        onPress={() => navigation.navigate('Group', { id: group.id })}
        pressedStyle={{ backgroundColor: colors.border }}
        style={[styles.head, { backgroundColor: colors.surface }]}
      >
        <Icon name={isOwn ? 'folder-outline' : 'folder-account-outline'} />
        <View style={styles.lines}>
          <View style={styles.top}>
            <Text variant="heading" style={styles.name}>
              {group.name}
            </Text>
            <ModeBadge mode={group.mode} />
          </View>
          <Text variant="detail" numberOfLines={2}>
            {groupSummary(group)}
          </Text>
        </View>
        <Icon name="chevron-right" tone="outline" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Covers the separator of the row above.
  spacing: {
    marginTop: -StyleSheet.hairlineWidth,
    marginBottom: 2,
    marginHorizontal: -GUTTER,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  lines: { flex: 1, gap: 2 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  name: { maxWidth: '100%' },
});
