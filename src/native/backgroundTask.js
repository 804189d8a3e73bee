import { AppRegistry } from 'react-native';

import android from './android.js';

const TASK = 'ShellnodListening';

const COULD_NOT_START = {
  id: 'couldNotStart',
  title: 'Shellnod is not listening for logins',
  body: 'Open the app to start it again.',
};

// A sleeping phone wakes for a moment when its connection or network changes,
// too briefly for the timer that reconnects. Failed attempts earn no more time,
// or a phone with no signal would never sleep.
function stayAwakeToReconnect({ socket, connectivity }) {
  let wasOpen = false;
  socket.onState(state => {
    if (wasOpen && state === 'closed') {
      android.stayAwakeBriefly();
    }
    wasOpen = state === 'open';
  });
  connectivity.onChange(isConnected => {
    if (isConnected) {
      android.stayAwakeBriefly();
    }
  });
}

/** Registers the task that ListeningService.kt runs, with or without a screen. */
export default function registerBackgroundTask(world, startRuntime) {
  if (!android) {
    return;
  }
  stayAwakeToReconnect(world);
  AppRegistry.registerHeadlessTask(TASK, () => async () => {
    try {
      await startRuntime(world);
    } catch {
      await world.notifications.showNotice(COULD_NOT_START);
      return world.notifications.stopListening();
    }
    // Timers run in the background only while a task does, so only the
    // service ends this one.
    return new Promise(() => {});
  });
}
