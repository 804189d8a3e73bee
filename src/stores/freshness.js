/** Tracks which remote stores are in use, so that only those are refreshed. */
const watchesByStore = new Map();

const refreshStore = store => store.getState().refresh();

/** Refreshes `store` now and after each change. Returns an unsubscribe function. */
export function keepFresh(store) {
  const watch = watchesByStore.get(store) ?? { subscriberCount: 0 };
  watch.subscriberCount += 1;
  watchesByStore.set(store, watch);
  refreshStore(store);
  return () => {
    watch.subscriberCount -= 1;
    if (watch.subscriberCount === 0) {
      watchesByStore.delete(store);
    }
  };
}

const findStores = predicate =>
  [...watchesByStore.keys()].filter(store => predicate(store.getState()));

const findStoresBySubject = changedSubjects =>
  findStores(({ subjects }) =>
    subjects.some(subject => changedSubjects.includes(subject)),
  );

const refreshStores = stores => Promise.all(stores.map(refreshStore));

/** Refreshes the stores that depend on `subjects`, and resolves when all are loaded. */
export const refreshSubjects = (...subjects) =>
  refreshStores(findStoresBySubject(subjects));

export const refreshAllStores = () => refreshStores([...watchesByStore.keys()]);

/** Retries network errors and 5xx responses. A 4xx would only be repeated. */
export const refreshFailedStores = () =>
  refreshStores(
    findStores(
      ({ error, loading }) =>
        !loading && (error?.code === 'offline' || error?.status >= 500),
    ),
  );

async function queueRefresh(store) {
  const watch = watchesByStore.get(store);
  watch.isInvalid = true;
  if (watch.isRefreshing) {
    return;
  }
  watch.isRefreshing = true;
  while (watch.isInvalid && watch.subscriberCount > 0) {
    watch.isInvalid = false;
    await refreshStore(store);
  }
  watch.isRefreshing = false;
}

/**
 * `refreshSubjects` for socket messages, which arrive in bursts of one per
 * server. Messages received during a refresh share one follow-up request.
 */
export function invalidateSubject(subject) {
  findStoresBySubject([subject]).forEach(queueRefresh);
}
