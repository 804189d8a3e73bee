import { world } from '../services/world.js';
import createRemoteStore from './createRemoteStore.js';

export const LOG_SUBJECTS = ['logins', 'groups'];

/** The newest page of the unfiltered log, which is what shows offline. */
export default createRemoteStore({
  load: () => world.api.listLogs({}),
  subjects: LOG_SUBJECTS,
  cache: { name: 'logs', version: 1 },
});
