import { StyleSheet, View } from 'react-native';
import Button from '../components/Button.jsx';
import Mark from '../components/Mark.jsx';
import Screen from '../components/Screen.jsx';
import CredentialsForm from '../components/signIn/CredentialsForm.jsx';
import SignedOutBanner from '../components/signIn/SignedOutBanner.jsx';
import Text from '../components/Text.jsx';
import useAccountForm from '../hooks/useAccountForm.js';
import { world } from '../services/world.js';

export default function SignInScreen({ navigation }) {
  const { form, submission } = useAccountForm({
    openTicket: credentials => world.api.signIn(credentials),
    next: 'MailedCode',
    nextParams: { takesKey: true },
  });

  function carryOnAt(routeName) {
    const { address, email } = form.getValues();
    navigation.navigate(routeName, { address, email });
  }

  return (
    <Screen headerless>
      <View style={styles.brand}>
        <Mark size={56} />
        <View>
          <Text variant="title">Sign in to Shellnod</Text>
          <Text tone="muted">Approve SSH logins on this phone.</Text>
        </View>
      </View>
      <SignedOutBanner />
      <CredentialsForm form={form} submission={submission} action="Sign in" />
      <Button
        kind="plain"
        title="Forgot password?"
        onPress={() => carryOnAt('ForgotPassword')}
      />
      <View style={styles.foot}>
        <Button
          kind="outline"
          title="Create account"
          onPress={() => carryOnAt('SignUp')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { gap: 16, paddingTop: 24, paddingBottom: 4 },
  foot: { flexGrow: 1, justifyContent: 'flex-end' },
});
