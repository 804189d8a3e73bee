import { world } from '../services/world.js';
import createRemoteStore from './createRemoteStore.js';
import { serviceNow } from './useClockStore.js';

const MAX_ENDED_KEPT = 200;

export const hasTimeLeft = request =>
  Date.parse(request.expiresAt) > serviceNow();

// Silenced ones go last, so that a flood neither buries nor moves the rest.
const listOrder = (a, b) =>
  a.quiet - b.quiet || a.createdAt.localeCompare(b.createdAt);

const holds = (requests, id) => requests.some(each => each.id === id);

/**
 * `waiting` is the pending logins. `ended` remembers how recent ones ended, so
 * that a late copy of a request never brings it back. Nothing here is cached:
 * a request is worthless two minutes later.
 */
const useRequestsStore = createRemoteStore(
  { load: readList, subjects: ['requests', 'groups'] },
  () => ({ waiting: [], ended: [] }),
);

function setWaiting(requests, ended = useRequestsStore.getState().ended) {
  const waiting = requests
    .filter(each => hasTimeLeft(each) && !holds(ended, each.id))
    .sort(listOrder);
  useRequestsStore.setState({ waiting, ended });
}

async function readList(get) {
  const before = get().waiting;
  const { requests } = await world.api.listRequests();
  // The list may have been drawn up before these were pushed.
  const newer = get().waiting.filter(
    ({ id }) => !holds(before, id) && !holds(requests, id),
  );
  setWaiting([...requests, ...newer]);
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
