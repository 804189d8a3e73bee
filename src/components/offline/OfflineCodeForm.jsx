import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CHALLENGE, cleanCode, codeProblem } from '../../../common/codes.js';
import { offlineWindowProblem } from '../../../common/inputRules.js';
import { OFFLINE_WINDOW_SEC } from '../../../common/limits.js';
import CodeField from '../CodeField.jsx';
import Field from '../Field.jsx';
import FieldLabel from '../FieldLabel.jsx';
import Text from '../Text.jsx';
import ClockNote from './ClockNote.jsx';
import OfflineResponse from './OfflineResponse.jsx';
import OwnerCheck from './OwnerCheck.jsx';
import ResponsePlaceholder from './ResponsePlaceholder.jsx';

function describeMissingInput(server, { challenge, window }) {
  if (codeProblem(CHALLENGE, challenge)) {
    return 'Enter the challenge to see the response.';
  }
  if (!server) {
    return 'Choose the server to see the response.';
  }
  return (
    offlineWindowProblem(window) && 'Enter the window to see the response.'
  );
}

export default function OfflineCodeForm({ server }) {
  const defaultWindow = String(server?.windowSec ?? OFFLINE_WINDOW_SEC.default);
  const { control, setValue } = useForm({
    mode: 'onTouched',
    defaultValues: { challenge: '', window: defaultWindow },
  });
  const values = useWatch({ control });
  const [isCorrected, setCorrected] = useState(true);

  useEffect(() => {
    setValue('window', defaultWindow, { shouldValidate: true });
  }, [server?.id, defaultWindow, setValue]);

  // The keypad would cover the response.
  const hasChallenge = !codeProblem(CHALLENGE, values.challenge);
  useEffect(() => {
    if (hasChallenge) {
      Keyboard.dismiss();
    }
  }, [hasChallenge]);

  const missingInput = describeMissingInput(server, values);
  const question = {
    serverId: server?.id,
    challenge: cleanCode(values.challenge),
    windowSec: Number(values.window),
    isCorrected,
  };

  return (
    <>
      <CodeField
        kind={CHALLENGE}
        control={control}
        name="challenge"
        label="Challenge"
        hint="The six digits that the terminal shows."
        problem={text => (text ? codeProblem(CHALLENGE, text) : undefined)}
        autoFocus={Boolean(server)}
        selectTextOnFocus
      />
      <View style={styles.response}>
        <FieldLabel>Response</FieldLabel>
        {missingInput ? (
          <ResponsePlaceholder>
            <Text variant="detail" center>
              {missingInput}
            </Text>
          </ResponsePlaceholder>
        ) : (
          <OwnerCheck key={JSON.stringify(question)}>
            <OfflineResponse question={question} />
          </OwnerCheck>
        )}
      </View>
      <Field
        control={control}
        name="window"
        label="Window in seconds"
        hint="Change it if the terminal shows another."
        problem={offlineWindowProblem}
        keyboardType="number-pad"
        returnKeyType="done"
        mono
      />
      <ClockNote isCorrected={isCorrected} onChange={setCorrected} />
    </>
  );
}

const styles = StyleSheet.create({ response: { gap: 6 } });
