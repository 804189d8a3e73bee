import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { CHALLENGE, cleanCode, codeProblem } from '../../../common/codes.js';
import { offlineWindowProblem } from '../../../common/inputRules.js';
import { OFFLINE_WINDOW_SEC } from '../../../common/limits.js';
import CodeField from '../CodeField.jsx';
import Field from '../Field.jsx';
import AwaitedResponse from './AwaitedResponse.jsx';
import ClockNote from './ClockNote.jsx';
import OfflineResponse from './OfflineResponse.jsx';

function whatIsMissing(server, { challenge, window }) {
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
  const usualWindow = String(server?.windowSec ?? OFFLINE_WINDOW_SEC.default);
  const { control, setValue } = useForm({
    mode: 'onTouched',
    defaultValues: { challenge: '', window: usualWindow },
  });
  const typed = useWatch({ control });
  const [isCorrected, setCorrected] = useState(true);

  useEffect(() => {
    setValue('window', usualWindow, { shouldValidate: true });
  }, [server?.id, usualWindow, setValue]);

  // The keypad would cover the response.
  const hasChallenge = !codeProblem(CHALLENGE, typed.challenge);
  useEffect(() => {
    if (hasChallenge) {
      Keyboard.dismiss();
    }
  }, [hasChallenge]);

  const missing = whatIsMissing(server, typed);
  const question = {
    serverId: server?.id,
    challenge: cleanCode(typed.challenge),
    windowSec: Number(typed.window),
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
      {missing ? (
        <AwaitedResponse message={missing} />
      ) : (
        <OfflineResponse key={JSON.stringify(question)} question={question} />
      )}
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
