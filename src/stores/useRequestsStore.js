import { world } from '../services/world.js';
import createRemoteStore from './createRemoteStore.js';
import { serviceNow } from './useClockStore.js';

const MAX_ENDED_KEPT = 200;

export const hasTimeLeft = request =>
  Date.parse(request.expiresAt) > serviceNow();

// Silenced requests sort last, so that a flood does not move the others.
const compareRequests = (a, b) =>
  a.quiet - b.quiet || Date.parse(a.createdAt) - Date.parse(b.createdAt);

const collectIds = requests => new Set(requests.map(request => request.id));

/**
 * `waiting` is the pending logins. `ended` remembers how recent ones ended, so
 * that a late copy of a request never brings it back. Nothing here is cached:
 * a request is worthless two minutes later.
 */
const useRequestsStore = createRemoteStore(
  { load: loadRequests, subjects: ['requests', 'groups'] },
  () => ({ waiting: [], ended: [] }),
);

function setWaiting(requests, ended = useRequestsStore.getState().ended) {
  const endedIds = collectIds(ended);
  const waiting = requests
    .filter(request => hasTimeLeft(request) && !endedIds.has(request.id))
    .sort(compareRequests);
  useRequestsStore.setState({ waiting, ended });
}

async function loadRequests(get) {
  const initialRequests = get().waiting;
  const { requests } = await world.api.listRequests();
  // Requests pushed while the call was in flight may be missing from its reply.
  const knownIds = collectIds([...initialRequests, ...requests]);
  const pushedRequests = get().waiting.filter(({ id }) => !knownIds.has(id));
  setWaiting([...requests, ...pushedRequests]);
  return requests;
}

/** Takes the service's word on one login, pending or ended. */
export function receiveRequest(request) {
  const { waiting, ended } = useRequestsStore.getState();
  const isOther = each => each.id !== request.id;
  if (request.status === 'pending') {
    setWaiting([...waiting.filter(isOther), request]);
  } else {
    setWaiting(
      waiting,
      [...ended.filter(isOther), request].slice(-MAX_ENDED_KEPT),
    );
  }
}

export const dropExpired = () =>
  setWaiting(useRequestsStore.getState().waiting);

/** Resolves to the ended login, even if someone else was first to end it. */
export async function decideRequest(id, decision) {
  const { request } = await world.api.decide(id, { decision }).catch(error => {
    if (error.code !== 'alreadyDecided') {
      throw error;
    }
    return error.body;
  });
  receiveRequest(request);
  return request;
}

export default useRequestsStore;
