/** Both stores keep their text in `entries`: a Map, or anything shaped like one. */

export function createFakeSecureStore(entries = new Map()) {
  const store = {
    entries,
    hasScreenLock: true,
    ownerConfirms: true,
    get: async name => entries.get(name) ?? null,
    set: async (name, text) => entries.set(name, text),
    remove: async name => entries.delete(name),
    canConfirmOwner: async () => store.hasScreenLock,
    confirmOwner: async () => store.ownerConfirms,
  };
  return store;
}

export const createFakeCache = (entries = new Map()) => ({
  entries,
  open: async () => {},
  get: key => entries.get(key) ?? null,
  set: (key, text) => entries.set(key, text),
  remove: key => entries.delete(key),
  clear: () => entries.clear(),
});
