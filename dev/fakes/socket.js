import createEmitter from '../../src/utils/createEmitter.js';

/** The app's `socket`. It follows the network, and `emit` injects a message. */
export function createFakeSocket({ state }, network) {
  const messages = createEmitter();
  const states = createEmitter();
  let token;
  let isOpen = false;
  let isBlocked = false;

  const device = () => state.devices.find(each => each.token === token);

  // As on a real socket, nothing arrives in the middle of the call behind it.
  const soon = action => Promise.resolve().then(action);

  function enter(next) {
    isOpen = next === 'open';
    states.emit(next);
  }

  function settle() {
    if (!token || isBlocked || !network.isUp()) {
      if (isOpen) {
        enter('closed');
      }
    } else if (!device() || device().revoked) {
      const reason = device() ? 'deviceRevoked' : 'unauthorized';
      token = undefined;
      enter(reason);
    } else if (!isOpen) {
      const pushToken = `socket:${device().id}`;
      enter('open');
      messages.emit({ type: 'ready', pushToken, now: state.now() });
    }
  }

  network.onChange(() => soon(settle));
  state.broadcasts.on(({ email, message }) => {
    const wasOpen = isOpen;
    soon(() => {
      settle();
      if (wasOpen && isOpen && device().email === email) {
        messages.emit(message);
      }
    });
  });

  return {
    open(settings) {
      token = settings.token;
      isOpen = false;
      soon(settle);
    },
    close() {
      token = undefined;
      isOpen = false;
    },
    wake: () => soon(settle),
    onMessage: messages.on,
    onState: states.on,
    emit: messages.emit,
    failReconnect: () => enter('closed'),

    /** Drops the socket and keeps it down, while API calls still work. */
    setBlocked(blocked) {
      isBlocked = blocked;
      soon(settle);
    },
  };
}
