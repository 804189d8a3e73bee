import { StyleSheet, View } from 'react-native';
import { openSheet } from '../../stores/useSheetStore.js';
import Button from '../Button.jsx';
import Sheet from './Sheet.jsx';

function ConfirmSheet({
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  destructive,
  close,
}) {
  return (
    <Sheet
      title={title}
      message={message}
      onDismiss={close}
      footer={
        <View style={styles.buttons}>
          <Button
            title={confirmTitle}
            tone={destructive ? 'danger' : 'primary'}
            onPress={() => close(true)}
          />
          <Button kind="outline" title={cancelTitle} onPress={close} />
        </View>
      }
    />
  );
}

/** Asks a yes-or-no question. Dismissing it means no. */
export default async function confirm(question) {
  return (await openSheet(ConfirmSheet, question)) === true;
}

const styles = StyleSheet.create({ buttons: { gap: 12 } });
