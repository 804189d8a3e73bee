import { world } from '../services/world.js';
import createRemoteStore from './createRemoteStore.js';

export default createRemoteStore({
  load: async () => (await world.api.listServers()).servers,
  subjects: ['groups', 'servers'],
  cache: { name: 'servers', version: 1 },
  until: 'accountLeaves',
});
