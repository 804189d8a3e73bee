import createStore from './createStore.js';

/** The state of one thing that is read from the service. */
export function remoteState({ load, subjects = [] }, set, get) {
  let started = 0;
  let settled = 0;

  async function read() {
    try {
      const data = await load(get);
      return { data, error: null, stale: false, loadedAt: Date.now() };
    } catch (error) {
      return error.silent ? {} : { error, stale: get().data !== null };
    }
  }

  return {
    subjects,
    data: null,
    error: null,
    loading: false,
    stale: false,
    loadedAt: null,

    /** Never rejects. A reply that a newer one has overtaken is dropped. */
    async refresh() {
      const turn = ++started;
      set({ loading: true });
      const result = await read();
      if (turn > settled) {
        settled = turn;
        set({ ...result, loading: turn < started });
      }
    },
  };
}

/**
 * A store of what `load` reads from the service. `subjects` names the changes
 * that outdate it; `cache` and `until` are as for `createStore`.
 */
export default function createRemoteStore({ cache, until, ...source }, extra) {
  return createStore(
    { until, cache: cache && { fields: ['data', 'loadedAt'], ...cache } },
    (set, get) => ({ ...remoteState(source, set, get), ...extra?.(set, get) }),
  );
}
