import { world } from '../services/world.js';
import { serviceNow } from '../stores/useClockStore.js';
import { checkDelivery } from '../stores/useDeliveryStore.js';
import useRequestsStore from '../stores/useRequestsStore.js';
import { isInFront, onResume } from '../utils/appState.js';
import { formatLoginOrigin, loginName } from '../utils/loginText.js';

/** Keeps one notification per pending request. Returns a cleanup function. */
export default function mirrorNotifications() {
  const { notifications } = world;
  const notifiedIds = new Set();
  let queue = Promise.resolve();
  let latestRequests;

  async function showNotification(request) {
    await notifications.showRequest({
      id: request.id,
      title: `SSH login: ${loginName(request)}`,
      body: `${request.reference} · ${formatLoginOrigin(request)}`,
      timeoutMs: Math.max(1, Date.parse(request.expiresAt) - serviceNow()),
      quiet: request.quiet || isInFront(),
    });
    notifiedIds.add(request.id);
  }

  async function syncNotifications(requests) {
    const newRequests = requests.filter(({ id }) => !notifiedIds.has(id));
    await Promise.allSettled(newRequests.map(showNotification));

    // The system's list includes notifications from an earlier app process.
    const shownIds = await notifications.shownRequestIds();
    const pendingIds = new Set(requests.map(({ id }) => id));
    for (const id of new Set([...notifiedIds, ...shownIds])) {
      if (!pendingIds.has(id)) {
        notifiedIds.delete(id);
        await notifications.dismiss(id);
      }
    }
  }

  // Syncs run serially, so that a dismissal cannot precede its notification.
  // A superseded sync is skipped, and a failed one is retried by the next.
  function enqueueSync(requests) {
    latestRequests = requests;
    queue = queue
      .then(() => requests === latestRequests && syncNotifications(requests))
      .catch(() => {});
  }

  checkDelivery();
  const unsubscribers = [
    onResume(checkDelivery),
    useRequestsStore.subscribe(({ waiting }, previous) => {
      if (waiting !== previous.waiting) {
        enqueueSync(waiting);
      }
    }),
  ];
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    enqueueSync([]);
  };
}
