import { world } from '../services/world.js';
import sortByName from '../utils/sortByName.js';
import createRemoteStore from './createRemoteStore.js';

export default createRemoteStore({
  load: async () => sortByName((await world.api.listGroups()).groups),
  subjects: ['groups', 'servers'],
  cache: { name: 'groups', version: 1 },
  until: 'accountLeaves',
});
