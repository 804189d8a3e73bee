import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme/metrics.js';
import Icon from '../Icon.jsx';
import Text from '../Text.jsx';
import Touchable from '../Touchable.jsx';
import groupSummary from './groupSummary.js';
import ModeBadge from './ModeBadge.jsx';

/** Stands above a group's servers, and opens the group. */
export default function GroupHead({ group }) {
  const navigation = useNavigation();
  return (
    <View style={styles.spacing}>
      <Touchable
        onPress={() => navigation.navigate('Group', { id: group.id })}
        style={styles.head}
      >
        <Icon
          name={
            group.role === 'owner' ? 'folder-outline' : 'folder-account-outline'
          }
        />
        <View style={styles.lines}>
          <Text variant="heading">{group.name}</Text>
          <View style={styles.summary}>
            <ModeBadge mode={group.mode} />
            <Text variant="detail" style={styles.words}>
              {groupSummary(group)}
            </Text>
          </View>
        </View>
        <Icon name="chevron-right" tone="outline" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  spacing: { paddingTop: 8, marginHorizontal: -GUTTER },
  head: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 8,
  },
  lines: { flex: 1, gap: 4 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  words: { flexShrink: 1, maxWidth: '100%' },
});
