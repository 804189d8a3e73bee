/** Which remote stores are in use, so that only those are read again. */
const watches = new Set();

const refresh = store => store.getState().refresh();

/** Reads a store now, and after each change until the result is called. */
export function keepFresh(store) {
  const watch = { store };
  watches.add(watch);
  refresh(store);
  return () => {
    watches.delete(watch);
  };
}

function rereadIf(isOutdated) {
  const stores = new Set([...watches].map(watch => watch.store));
  return Promise.all(
    [...stores].filter(store => isOutdated(store.getState())).map(refresh),
  );
}

export const reread = (...changed) =>
  rereadIf(({ subjects }) => subjects.some(each => changed.includes(each)));

export const rereadAll = () => rereadIf(() => true);

/** A refusal would only be repeated, so this retries outages alone. */
export const rereadFailed = () =>
  rereadIf(
    ({ error, loading }) =>
      !loading && (error?.code === 'offline' || error?.status >= 500),
  );
