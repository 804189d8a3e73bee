/** One kind of event. `on` returns its own unsubscribe. */
export default function createEmitter() {
  const listeners = new Set();
  return {
    on(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      [...listeners].forEach(listener => listener(value));
    },
  };
}
