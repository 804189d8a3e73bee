import { useForm, useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import untrusted from '../../utils/untrusted.js';
import Button from '../Button.jsx';
import Field from '../Field.jsx';
import Icon from '../Icon.jsx';
import Row from '../Row.jsx';
import Sheet from '../sheets/Sheet.jsx';
import Text from '../Text.jsx';

const SEARCH_ABOVE = 6;
const MOST_ROWS = 30;

function search(servers, typed) {
  const words = typed.toLowerCase().split(/\s+/);
  return servers.filter(({ name, whereabouts }) => {
    const text = `${name} ${whereabouts}`.toLowerCase();
    return words.every(word => text.includes(word));
  });
}

/** Closes with the id of the chosen server. */
export default function ServerPickerSheet({
  title,
  servers,
  selectedId,
  close,
}) {
  const { control } = useForm({ defaultValues: { search: '' } });
  const found = search(servers, useWatch({ control, name: 'search' }));
  const hasSearch = servers.length > SEARCH_ABOVE;
  // At full height, the field stays where it is while the list shrinks.
  const { height } = useWindowDimensions();

  return (
    <Sheet
      title={title}
      style={hasSearch && { height }}
      footer={<Button kind="outline" title="Cancel" onPress={close} />}
    >
      {hasSearch && (
        <Field
          control={control}
          name="search"
          label="Search"
          placeholder="Name, host or group"
          autoFocus={servers.length > MOST_ROWS}
          returnKeyType="search"
        />
      )}
      <View>
        {found.slice(0, MOST_ROWS).map(({ id, name, whereabouts }) => (
          <Row
            key={id}
            title={untrusted(name)}
            detail={whereabouts}
            accessibilityState={{ selected: id === selectedId }}
            trailing={id === selectedId && <Icon name="check" />}
            onPress={() => close(id)}
          />
        ))}
      </View>
      {found.length === 0 && (
        <Text variant="detail" center>
          No server matches. Try a part of its name.
        </Text>
      )}
      {found.length > MOST_ROWS && (
        <Text variant="detail" center>
          {found.length - MOST_ROWS} more. Search to find yours.
        </Text>
      )}
    </Sheet>
  );
}
