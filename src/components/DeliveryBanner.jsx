import { useEffect } from 'react';
import { world } from '../services/world.js';
import useDeliveryStore, {
  askForNotifications,
  checkDelivery,
} from '../stores/useDeliveryStore.js';
import { attempt } from '../utils/toasts.js';
import Banner from './Banner.jsx';

const action = (title, run) => ({ title, onPress: () => attempt(run) });

function worstObstacle(delivery) {
  const { systemSettings } = world;
  if (['denied', 'undetermined'].includes(delivery.permission)) {
    return {
      icon: 'bell-off-outline',
      title: 'Notifications are off',
      message: 'Approvals will only appear when the app is open.',
      actions: [
        action('Open settings', () =>
          systemSettings.openNotificationSettings(),
        ),
      ],
    };
  }
  if (delivery.listeningRefused) {
    return {
      title: 'Not listening in the background',
      message:
        'The system did not let Shellnod stay connected, so approvals will only appear when the app is open.',
      actions: [action('Try again', checkDelivery)],
    };
  }
  if (delivery.batteryRestricted && !delivery.hintDismissed) {
    return {
      tone: 'primary',
      icon: 'battery-alert-variant-outline',
      title: 'Battery saving can delay logins',
      message:
        'Exempt Shellnod from battery optimisation, so that requests reach a sleeping phone.',
      actions: [
        action('Open settings', () => systemSettings.openBatterySettings()),
        action('Not now', () =>
          useDeliveryStore.setState({ hintDismissed: true }),
        ),
      ],
    };
  }
  return null;
}

/** Says why a request might not reach the user, and leads to the cure. */
export default function DeliveryBanner() {
  const delivery = useDeliveryStore();
  const wasNeverAsked = delivery.permission === 'undetermined';

  useEffect(() => {
    if (wasNeverAsked) {
      attempt(askForNotifications);
    }
  }, [wasNeverAsked]);

  const obstacle = worstObstacle(delivery);
  return obstacle && <Banner {...obstacle} />;
}
