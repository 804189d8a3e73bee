import { world } from '../services/world.js';
import createStore from './createStore.js';

/** What stands between a request and the user while the app is not in front. */
const useDeliveryStore = createStore(
  {
    until: 'never',
    cache: { name: 'delivery', version: 1, fields: ['hintDismissed'] },
  },
  () => ({
    permission: null,
    batteryRestricted: false,
    listeningRefused: false,
    hintDismissed: false,
  }),
);

/** Starts listening, and reads what the user may have changed in settings. */
export async function checkDelivery() {
  const { notifications, systemSettings } = world;
  const [permission, battery, listening] = await Promise.allSettled([
    notifications.permission(),
    systemSettings.isBatteryRestricted(),
    notifications.startListening(),
  ]);
  useDeliveryStore.setState({
    permission: permission.value ?? null,
    batteryRestricted: battery.value ?? false,
    listeningRefused: listening.status === 'rejected',
  });
}

export async function askForNotifications() {
  const permission = await world.notifications.requestPermission();
  useDeliveryStore.setState({ permission });
}

export default useDeliveryStore;
