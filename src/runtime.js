/** All that must work with no screen: the session, its socket, notifications. */
import holdConnection from './runtime/holdConnection.js';
import mirrorNotifications from './runtime/mirrorNotifications.js';
import receivePushes from './runtime/receivePushes.js';
import { setWorld, world } from './services/world.js';
import { loadStores } from './stores/createStore.js';
import { keepFresh } from './stores/freshness.js';
import superviseApi from './stores/superviseApi.js';
import useGroupsStore from './stores/useGroupsStore.js';
import useRequestsStore from './stores/useRequestsStore.js';
import useServersStore from './stores/useServersStore.js';
import useSessionStore, { restoreSession } from './stores/useSessionStore.js';

let running = null;
let stopFollowing = () => {};
let sessionStops = [];

function stopSession() {
  sessionStops.forEach(stop => stop());
  sessionStops = [];
}

function followSession({ baseUrl, token }) {
  stopSession();
  if (!token) {
    world.notifications.stopListening();
    return;
  }
  sessionStops = [
    // Offline codes need groups and servers, whichever screens were opened.
    ...[useRequestsStore, useGroupsStore, useServersStore].map(keepFresh),
    receivePushes(),
    mirrorNotifications(),
    holdConnection({ baseUrl, token }),
  ];
}

async function start(parts) {
  setWorld({ ...parts, api: superviseApi(parts.api) });
  await world.cache.open();
  loadStores(world.cache);
  await restoreSession();
  followSession(useSessionStore.getState());
  stopFollowing = useSessionStore.subscribe((session, before) => {
    if (session.token !== before.token) {
      followSession(session);
    }
  });
}

export function stopRuntime() {
  stopFollowing();
  stopSession();
  running = null;
}

/** Starts once for a world. A start that failed can be tried again. */
export function startRuntime(parts) {
  if (running?.parts !== parts) {
    stopRuntime();
    running = { parts, started: start(parts) };
    running.started.catch(stopRuntime);
  }
  return running.started;
}
