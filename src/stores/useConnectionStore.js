import createStore from './createStore.js';

/** `offline` holds from a lost network or an unanswered call to the next answer. */
const useConnectionStore = createStore({ until: 'never' }, () => ({
  offline: false,
}));

export const setOffline = offline => useConnectionStore.setState({ offline });

export default useConnectionStore;
