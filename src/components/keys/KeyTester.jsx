import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { cleanCode } from '../../../common/codes.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import useSubmit from '../../hooks/useSubmit.js';
import { world } from '../../services/world.js';
import Banner from '../Banner.jsx';
import SubmitButton from '../SubmitButton.jsx';
import EmergencyKeyField from './EmergencyKeyField.jsx';

const VERDICTS = {
  valid: {
    tone: 'success',
    title: 'This key works',
    message: 'It is valid, and still unused.',
  },
  used: {
    tone: 'warning',
    title: 'This key was already used',
    message: 'Cross it out: each key works once.',
  },
  unknown: {
    tone: 'danger',
    title: 'This key is unknown',
    message: 'It is miscopied, or from a set that was replaced.',
  },
};

/** Checks a key without spending it. `kind` is its button's. */
export default function KeyTester({ kind, onValid }) {
  const form = useForm({ defaultValues: { key: '' } });
  const typed = useWatch({ control: form.control, name: 'key' });
  const [tested, setTested] = useState(null);
  const verdict = tested?.key === typed && VERDICTS[tested.state];
  // A danger banner announces itself.
  useAnnouncement(verdict.tone !== 'danger' && verdict.title);

  const submission = useSubmit(async ({ key }) => {
    setTested(null);
    const { valid, state } = await world.api.testKey({ key: cleanCode(key) });
    Keyboard.dismiss();
    setTested({ key, state });
    if (valid) {
      onValid();
    }
  }, form);

  return (
    <View style={styles.tester}>
      <EmergencyKeyField
        control={form.control}
        name="key"
        label="A key from your paper"
        onSubmitEditing={() => submission.submit()}
      />
      {verdict && <Banner {...verdict} />}
      <SubmitButton kind={kind} title="Test key" submission={submission} />
    </View>
  );
}

const styles = StyleSheet.create({ tester: { gap: 12 } });
