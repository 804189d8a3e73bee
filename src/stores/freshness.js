/** Which remote stores are in use, so that only those are read again. */
const watches = new Set();

const watchedStores = () => [...new Set([...watches].map(each => each.store))];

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

export function reread(...subjects) {
  const isOutdated = store =>
    store.getState().subjects.some(subject => subjects.includes(subject));
  return Promise.all(watchedStores().filter(isOutdated).map(refresh));
}

export const rereadAll = () => Promise.all(watchedStores().map(refresh));
