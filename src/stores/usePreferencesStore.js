import createStore from './createStore.js';

/** Choices that belong to the phone, not to an account. */
export default createStore(
  {
    until: 'never',
    cache: {
      name: 'preferences',
      version: 1,
      fields: ['theme', 'serviceAddress', 'confirmBeforeApprove'],
    },
  },
  () => ({ theme: 'system', serviceAddress: '', confirmBeforeApprove: false }),
);
