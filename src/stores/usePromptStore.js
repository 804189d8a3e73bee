import createStore from './createStore.js';
import useRequestsStore from './useRequestsStore.js';

/** Which requests the user already knows of, so that each rises only once. */
const usePromptStore = createStore({}, () => ({
  knownIds: [],
  reviewedId: null,
}));

export function markWaitingAsKnown() {
  const { waiting } = useRequestsStore.getState();
  usePromptStore.setState({ knownIds: waiting.map(each => each.id) });
}

/** Nothing rises until the result is called. */
export function beginReview(reviewedId) {
  usePromptStore.setState({ reviewedId });
  return () => {
    markWaitingAsKnown();
    if (usePromptStore.getState().reviewedId === reviewedId) {
      usePromptStore.setState({ reviewedId: null });
    }
  };
}

export default usePromptStore;
