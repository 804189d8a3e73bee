import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import FieldLabel from '../FieldLabel.jsx';
import Icon from '../Icon.jsx';
import choose from '../sheets/choose.jsx';
import Text from '../Text.jsx';
import Touchable from '../Touchable.jsx';

export default function ServerSelect({ servers, selected, onChange }) {
  const { colors } = useTheme();

  async function openMenu() {
    const serverId = await choose({
      title: 'Which server?',
      options: servers.map(({ id, name, detail }) => ({
        value: id,
        label: name,
        detail,
      })),
      selected: selected?.id,
    });
    if (serverId) {
      onChange(serverId);
    }
  }

  return (
    <View style={styles.field}>
      <FieldLabel>Server</FieldLabel>
      <Touchable
        aria-label={
          selected
            ? `Server: ${selected.name}, ${selected.detail}`
            : 'Choose the server'
        }
        onPress={openMenu}
        style={[styles.box, { borderColor: colors.outline }]}
      >
        <View style={styles.value}>
          {selected ? (
            <>
              <Text mono>{selected.name}</Text>
              <Text variant="detail">{selected.detail}</Text>
            </>
          ) : (
            <Text tone="muted">Choose the server</Text>
          )}
        </View>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 60,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: RADIUS.small,
  },
  value: { flex: 1 },
});
