import { world } from '../services/world.js';
import createRemoteStore from './createRemoteStore.js';

/** `keptDeviceIds` lists the devices that the user chose not to revoke. */
export default createRemoteStore(
  {
    load: async () => (await world.api.listDevices()).devices,
    subjects: ['devices'],
    cache: { name: 'devices', version: 1, fields: ['keptDeviceIds'] },
  },
  () => ({ keptDeviceIds: [] }),
);
