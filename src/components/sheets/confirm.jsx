import { StyleSheet, View } from 'react-native';
import { openSheet } from '../../stores/useSheetStore.js';
import Button from '../Button.jsx';
import Sheet from './Sheet.jsx';

function Question({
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
      footer={
        <View style={styles.answers}>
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
  return (await openSheet(Question, question)) === true;
}

const styles = StyleSheet.create({ answers: { gap: 12 } });
