import { world } from '../services/world.js';
import createRemoteStore from './createRemoteStore.js';

/** `keepsEarlier`: the user wants the devices from before this one to stay. */
export default createRemoteStore(
  {
    load: async () => (await world.api.listDevices()).devices,
    subjects: ['devices'],
    cache: { name: 'devices', version: 1, fields: ['keepsEarlier'] },
  },
  () => ({ keepsEarlier: false }),
);
