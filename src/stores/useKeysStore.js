import { world } from '../services/world.js';
import createRemoteStore from './createRemoteStore.js';

/**
 * How many emergency keys are left; never the keys. `awaitsPaper` outlives a
 * restart, in case the app was closed while a new set was being written down.
 */
export default createRemoteStore(
  {
    load: () => world.api.getKeys(),
    subjects: ['keys'],
    cache: {
      name: 'keys',
      version: 1,
      fields: ['data', 'loadedAt', 'awaitsPaper'],
    },
  },
  () => ({ awaitsPaper: false }),
);
