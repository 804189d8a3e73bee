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

function WaysOn() {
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
 * `overtaken`: the user was asked, but another answer came first. `objected`:
 * the user tapped Deny, whether or not that was in time.
 */
export default function RequestResult({ login, overtaken, objected }) {
  const { label, icon, tone } = outcomeOf(login);
  const title = overtaken
    ? `Already decided by ${untrusted(login.decidedDeviceModel)}`
    : label;
  const isSuspect = (objected || login.status === 'denied') && !login.test;
  useAnnouncement(title);

  return (
    <Screen footer={<WaysOn />}>
      <View style={styles.verdict}>
        <Emblem icon={icon} tone={tone} />
        <Text variant="title" center>
          {title}
        </Text>
        <Text tone="muted" center>
          {overtaken && `${label}. `}
          {resultText(login)}
        </Text>
      </View>
      {isSuspect && <DenialAdvice login={login} />}
      <LoginFacts login={login} />
    </Screen>
  );
}

const styles = StyleSheet.create({ verdict: { alignItems: 'center', gap: 4 } });
