import { world } from '../services/world.js';
import { isInFront } from '../utils/appState.js';
import createStore, {
  wipeAccountStores,
  wipeSessionStores,
} from './createStore.js';
import usePreferencesStore from './usePreferencesStore.js';

// One entry holds it all, so a token is never sent to another service.
const ENTRY = 'session';
const ENTRY_VERSION = 1;

const SIGNED_OUT_NOTICE = {
  id: 'signedOut',
  title: 'This phone was signed out',
  body: 'It gets no login requests until you sign in again.',
};

const useSessionStore = createStore({ until: 'accountLeaves' }, () => ({
  baseUrl: null,
  token: null,
  offlineSecret: null,
  account: null,
  deviceId: null,
  isNew: false,
  endedBy: null,
}));

const lasting = ({ baseUrl, token, offlineSecret, account, deviceId }) => ({
  baseUrl,
  token,
  offlineSecret,
  account,
  deviceId,
});

const save = session =>
  world.secureStore.set(
    ENTRY,
    JSON.stringify({ version: ENTRY_VERSION, ...lasting(session) }),
  );

function aimApi({ baseUrl, token = null } = {}) {
  const { serviceAddress } = usePreferencesStore.getState();
  world.api.configure({ baseUrl: token ? baseUrl : serviceAddress, token });
}

/** Chooses the service that the next sign-in goes to. */
export function setServiceAddress(serviceAddress) {
  usePreferencesStore.setState({ serviceAddress });
  aimApi(useSessionStore.getState());
}

export async function restoreSession() {
  const entry = await world.secureStore.get(ENTRY);
  const session = entry ? lasting(JSON.parse(entry)) : {};
  aimApi(session);
  useSessionStore.setState(session);
}

/** Stores and activates the session in `reply`, from `verify` or `resetPassword`. */
export async function startSession(reply) {
  const baseUrl = usePreferencesStore.getState().serviceAddress;
  const session = lasting({ ...reply, baseUrl });
  await save(session);
  if (useSessionStore.getState().account?.id !== session.account.id) {
    wipeAccountStores();
  }
  aimApi(session);
  useSessionStore.setState({ ...session, isNew: reply.isNew, endedBy: null });
  await world.notifications.dismiss(SIGNED_OUT_NOTICE.id);
}

/** Deletes the account's secrets, cached data and notifications from the phone. */
export async function forgetAccount(endedBy = null) {
  aimApi();
  wipeAccountStores();
  useSessionStore.setState({ endedBy });
  await world.secureStore.remove(ENTRY);
  await world.notifications.dismissAll();
}

/**
 * Handles a 401. Only the `code` 'deviceRevoked' deletes the offline secret,
 * because an expired token must not lock the user out of their servers.
 */
export async function endSession(code) {
  if (code === 'deviceRevoked') {
    await forgetAccount(code);
  } else {
    aimApi();
    useSessionStore.setState({ token: null, endedBy: 'unauthorized' });
    wipeSessionStores();
    await save(useSessionStore.getState());
  }
  if (!isInFront()) {
    await world.notifications.showNotice(SIGNED_OUT_NOTICE);
  }
}

/** Resolves to false if the service could not be told. */
export async function signOut() {
  // Otherwise the socket would report our own leaving as a revocation.
  world.socket.close();
  const [call] = await Promise.allSettled([world.api.signOut()]);
  await forgetAccount();
  return call.status === 'fulfilled';
}

export default useSessionStore;
