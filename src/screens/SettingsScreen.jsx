import ApprovalSettings from '../components/ApprovalSettings.jsx';
import Banner from '../components/Banner.jsx';
import Choice from '../components/Choice.jsx';
import Row from '../components/Row.jsx';
import Screen from '../components/Screen.jsx';
import Section from '../components/Section.jsx';
import confirm from '../components/sheets/confirm.jsx';
import useSubmit from '../hooks/useSubmit.js';
import { world } from '../services/world.js';
import usePreferencesStore from '../stores/usePreferencesStore.js';
import useSessionStore, { signOut } from '../stores/useSessionStore.js';
import { showServiceAddress } from '../utils/serviceAddress.js';
import { toastError } from '../utils/toasts.js';

const THEMES = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

const SIGN_OUT_QUESTION = {
  title: 'Sign out of this phone?',
  message:
    'It will stop getting requests and making offline codes. Your servers stay guarded, so keep another phone or your emergency keys at hand.',
  confirmTitle: 'Sign out',
  destructive: true,
};

async function leave() {
  if (!(await signOut())) {
    toastError(
      'Signed out, but the service was not told. Revoke this phone under Devices when you next sign in.',
    );
  }
}

export default function SettingsScreen({ navigation }) {
  const { account, baseUrl } = useSessionStore();
  const theme = usePreferencesStore(preferences => preferences.theme);
  const leaving = useSubmit(leave);
  const open = name => () => navigation.navigate(name);

  return (
    <Screen>
      <Section icon="account-circle-outline" title="Account">
        {account && (
          <Row
            icon="email-outline"
            title={account.email}
            detail={showServiceAddress(baseUrl)}
          />
        )}
        <Row icon="cellphone" title="Devices" onPress={open('Devices')} />
        <Row
          icon="lock-outline"
          title="Change password"
          onPress={open('ChangePassword')}
        />
      </Section>
      <Section icon="lifebuoy" title="Other ways in">
        <Row
          icon="key-outline"
          title="Emergency keys"
          detail="For when this phone is lost"
          onPress={open('EmergencyKeys')}
        />
        <Row
          icon="cloud-off-outline"
          title="Offline code"
          detail="For when the network is down"
          onPress={open('OfflineCode')}
        />
      </Section>
      <ApprovalSettings />
      <Section icon="palette-outline" title="Theme">
        <Choice
          label="Theme"
          options={THEMES}
          value={theme}
          onChange={chosen => usePreferencesStore.setState({ theme: chosen })}
        />
      </Section>
      <Section icon="door-open" title="Leave">
        <Row
          icon="logout"
          title={leaving.busy ? 'Signing out…' : 'Sign out'}
          trailing={null}
          onPress={async () =>
            (await confirm(SIGN_OUT_QUESTION)) && leaving.submit()
          }
        />
        <Row
          icon="trash-can-outline"
          title="Delete my data"
          tone="danger"
          onPress={open('DeleteData')}
        />
      </Section>
      <Banner
        tone="primary"
        icon="flask-outline"
        title={`Shellnod ${world.deviceInfo.appVersion} is in beta`}
        message="Keep your emergency keys written down, and another way into each server, such as its console."
      />
    </Screen>
  );
}
