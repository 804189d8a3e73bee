import { View } from 'react-native';
import { openSheet } from '../../stores/useSheetStore.js';
import Button from '../Button.jsx';
import Icon from '../Icon.jsx';
import Row from '../Row.jsx';
import Sheet from './Sheet.jsx';

function Menu({ title, message, options, selected, close }) {
  return (
    <Sheet
      title={title}
      message={message}
      footer={<Button kind="outline" title="Cancel" onPress={close} />}
    >
      <View>
        {options.map(({ value, label, detail, icon, destructive }, index) => (
          <Row
            key={index}
            title={label}
            detail={detail}
            icon={icon}
            tone={destructive ? 'danger' : undefined}
            accessibilityState={{ selected: value === selected }}
            trailing={value === selected && <Icon name="check" />}
            onPress={() => close(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** An action sheet. Resolves to the chosen option's value, or to undefined. */
export default function choose(menu) {
  return openSheet(Menu, menu);
}
