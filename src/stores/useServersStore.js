import { world } from '../services/world.js';
import sortByName from '../utils/sortByName.js';
import createRemoteStore from './createRemoteStore.js';

export default createRemoteStore({
  load: async () => sortByName((await world.api.listServers()).servers),
  subjects: ['groups', 'servers'],
  cache: { name: 'servers', version: 1 },
  until: 'accountLeaves',
});
