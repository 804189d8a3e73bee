import createEmitter from '../../src/utils/createEmitter.js';

/**
 * One phone's way to the service. `connected` is what the phone believes;
 * `reachable` is whether the service answers.
 */
export function createFakeNetwork() {
  const changes = createEmitter();
  const status = { connected: true, reachable: true };
  return {
    isUp: () => status.connected && status.reachable,
    isConnected: () => status.connected,
    onChange: changes.on,
    set(next) {
      Object.assign(status, next);
      changes.emit(next);
    },
  };
}
