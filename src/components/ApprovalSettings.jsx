import { ownerIsPresent } from '../services/ownerService.js';
import { world } from '../services/world.js';
import useDeliveryStore from '../stores/useDeliveryStore.js';
import usePreferencesStore from '../stores/usePreferencesStore.js';
import { attempt } from '../utils/toasts.js';
import Icon from './Icon.jsx';
import Row from './Row.jsx';
import Section from './Section.jsx';
import SwitchRow from './SwitchRow.jsx';

// Turning it off asks too, or whoever holds the phone would simply do that.
async function setConfirmation(confirmBeforeApprove) {
  if (confirmBeforeApprove && !(await world.secureStore.canConfirmOwner())) {
    throw new Error('Set a screen lock on this phone first.');
  }
  if (await ownerIsPresent('Confirm that it is you')) {
    usePreferencesStore.setState({ confirmBeforeApprove });
  }
}

function notificationState(permission) {
  if (permission !== 'granted') {
    return 'Off. Approvals only appear when the app is open.';
  }
  return world.notifications.listensInBackground
    ? 'On, also when the app is closed.'
    : 'On. This phone gets requests only while the app is open.';
}

export default function ApprovalSettings() {
  const { notifications, systemSettings } = world;
  const isConfirmationOn = usePreferencesStore(
    state => state.confirmBeforeApprove,
  );
  const { permission, batteryRestricted } = useDeliveryStore();
  const externalLinkIcon = <Icon name="open-in-new" size={20} tone="outline" />;
  return (
    <Section icon="shield-check-outline" title="Approving">
      <SwitchRow
        icon="fingerprint"
        title="Confirm before approving"
        detail="Ask for fingerprint, face or passcode, also for offline codes."
        value={isConfirmationOn}
        onChange={value => attempt(() => setConfirmation(value))}
      />
      <Row
        icon="bell-outline"
        title="Notifications"
        detail={notificationState(permission)}
        trailing={externalLinkIcon}
        onPress={() => attempt(() => systemSettings.openNotificationSettings())}
      />
      {notifications.listensInBackground && (
        <Row
          icon="battery-outline"
          title="Battery optimisation"
          detail={
            batteryRestricted
              ? 'It can delay requests. Exempt Shellnod from it.'
              : 'Shellnod is exempt, so requests reach a sleeping phone.'
          }
          trailing={externalLinkIcon}
          onPress={() => attempt(() => systemSettings.openBatterySettings())}
        />
      )}
    </Section>
  );
}
