import { StyleSheet, View } from 'react-native';
import Emblem from '../Emblem.jsx';
import Row from '../Row.jsx';
import Screen from '../Screen.jsx';
import SubmitButton from '../SubmitButton.jsx';
import Text from '../Text.jsx';

/** The warning before an account's first keys. */
export default function KeysIntro({ generation }) {
  return (
    <Screen
      footer={<SubmitButton title="Show my keys" submission={generation} />}
    >
      <View style={styles.head}>
        <Emblem icon="key-variant" tone="warning" />
        <Text variant="title">Write down your emergency keys</Text>
        <Text tone="muted">
          They are your way in when this phone is lost or the service is down.
        </Text>
      </View>
      <View>
        <Row
          icon="pencil-outline"
          title="Have pen and paper ready"
          detail="You get ten keys, and see them only once."
        />
        <Row
          icon="console"
          title="Each key opens one login"
          detail="Type it at the server’s prompt."
        />
        <Row
          icon="lock-reset"
          title="They also recover your account"
          detail="Resetting a forgotten password takes one."
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { gap: 8, paddingTop: 8 } });
