import { StyleSheet, View } from 'react-native';
import Banner from './Banner.jsx';
import Button from './Button.jsx';
import SlowNote from './SlowNote.jsx';

/** The button for a `useSubmit`, with its spinner, slow note and error. */
export default function SubmitButton({ submission, ...button }) {
  const { submit, busy, slow, error } = submission;
  return (
    <View style={styles.stack}>
      {error && <Banner tone="danger" message={error.message} />}
      <Button busy={busy} onPress={submit} {...button} />
      {slow && <SlowNote />}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 12 } });
