import { world } from '../services/world.js';
import { serviceNow } from '../stores/useClockStore.js';
import { checkDelivery } from '../stores/useDeliveryStore.js';
import useRequestsStore from '../stores/useRequestsStore.js';
import { isInFront, onResume } from '../utils/appState.js';
import { loginName, loginOrigin } from '../utils/loginText.js';

/** Shows one notification for each waiting request. Returns its stop. */
export default function mirrorNotifications() {
  const { notifications } = world;
  const announced = new Set();
  let queue = Promise.resolve();

  async function announce(request) {
    await notifications.showRequest({
      id: request.id,
      title: `SSH login: ${loginName(request)}`,
      body: `${request.reference} · ${loginOrigin(request)}`,
      timeoutMs: Math.max(1, Date.parse(request.expiresAt) - serviceNow()),
      quiet: request.quiet || isInFront(),
    });
    announced.add(request.id);
  }

  async function mirror(waiting) {
    const hasEnded = id => !waiting.some(each => each.id === id);
    const fresh = waiting.filter(({ id }) => !announced.has(id));
    await Promise.allSettled(fresh.map(announce));
    // The system's list also has those that an earlier run of the app showed.
    const shown = await notifications.shownRequestIds();
    for (const id of new Set([...announced, ...shown].filter(hasEnded))) {
      announced.delete(id);
      await notifications.dismiss(id);
    }
  }

  // In turn, or a dismissal could overtake the showing that it undoes. What
  // fails is tried again at the next change.
  function enqueue(waiting) {
    queue = queue.then(() => mirror(waiting)).catch(() => {});
  }

  checkDelivery();
  const stops = [
    onResume(checkDelivery),
    useRequestsStore.subscribe(({ waiting }, before) => {
      if (waiting !== before.waiting) {
        enqueue(waiting);
      }
    }),
    () => enqueue([]),
  ];
  return () => stops.forEach(stop => stop());
}
