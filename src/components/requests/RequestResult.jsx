import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { outcomeOf } from '../../data/outcomes.js';
import { resultText } from '../../data/resultTexts.js';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import useArmed from '../../hooks/useArmed.js';
import useRequestsStore from '../../stores/useRequestsStore.js';
import untrusted from '../../utils/untrusted.js';
import Button from '../Button.jsx';
import Emblem from '../Emblem.jsx';
import Screen from '../Screen.jsx';
import Text from '../Text.jsx';
import DenialAdvice from './DenialAdvice.jsx';
import LoginFacts from './LoginFacts.jsx';

function ResultButtons() {
  const navigation = useNavigation();
  const armed = useArmed();
  const count = useRequestsStore(({ waiting }) => waiting.length);
  return (
    <>
      {count > 0 && (
        <Button
          kind="outline"
          title={`See ${count} waiting ${count === 1 ? 'login' : 'logins'}`}
          disabled={!armed}
          onPress={() => navigation.popTo('Tabs', { screen: 'Approvals' })}
        />
      )}
      <Button title="Done" disabled={!armed} onPress={navigation.goBack} />
    </>
  );
}

/**
 * `wasPrompted`: the user came to decide `login`, not from the log.
 * `wasDecidedElsewhere`: another device's decision arrived first.
 * `wasDenyPressed`: the user pressed Deny, whether or not it took effect.
 */
export default function RequestResult({
  login,
  wasPrompted,
  wasDecidedElsewhere,
  wasDenyPressed,
}) {
  const { label, icon, tone } = outcomeOf(login);
  const title = wasDecidedElsewhere
    ? `Already decided by ${untrusted(login.decidedDeviceModel)}`
    : label;
  const isSuspect =
    (wasDenyPressed || login.status === 'denied') && !login.test;
  useAnnouncement(title);

  return (
    <Screen footer={wasPrompted && <ResultButtons />}>
      <View style={styles.summary}>
        <Emblem icon={icon} tone={tone} />
        <Text variant="title" center>
          {title}
        </Text>
        <Text tone="muted" center>
          {wasDecidedElsewhere && `${label}. `}
          {resultText(login)}
        </Text>
      </View>
      {isSuspect && <DenialAdvice login={login} />}
      <LoginFacts login={login} />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: 4 } });
