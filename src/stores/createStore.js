import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores = [];
let cache = null;

const storage = createJSONStorage(() => ({
  getItem: key => cache?.get(key) ?? null,
  setItem: (key, text) => cache?.set(key, text),
  removeItem: key => cache?.remove(key),
}));

const keptInCache = (initializer, { name, version, fields }) =>
  persist(initializer, {
    name,
    version,
    storage,
    partialize: state =>
      Object.fromEntries(fields.map(field => [field, state[field]])),
  });

const reset = store => store.setState(store.getInitialState(), true);

/**
 * A zustand store that the app wipes at the right time.
 *
 * `cache` is `{name, version, fields}`, for what should outlive a restart.
 * `until` is 'sessionEnds', 'accountLeaves' (what offline codes need: it
 * outlives a lapsed token) or 'never'.
 */
export default function createStore(options, initializer) {
  const store = create(
    options.cache ? keptInCache(initializer, options.cache) : initializer,
  );
  stores.push({ store, until: options.until ?? 'sessionEnds' });
  return store;
}

/** Makes every store hold what this cache holds, and nothing else. */
export function loadStores(openCache) {
  cache = null;
  stores.forEach(({ store }) => reset(store));
  cache = openCache;
  stores.forEach(({ store }) => store.persist?.rehydrate());
}

export function wipeSessionStores() {
  stores
    .filter(({ until }) => until === 'sessionEnds')
    .forEach(({ store }) => reset(store));
}

export function wipeAccountStores() {
  const stays = ({ until }) => until === 'never';
  stores.filter(each => !stays(each)).forEach(({ store }) => reset(store));
  // The cache's file keeps overwritten values until it is cleared.
  cache.clear();
  stores.filter(stays).forEach(({ store }) => store.setState({}));
}
