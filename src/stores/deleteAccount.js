import { world } from '../services/world.js';
import useSessionStore, { forgetAccount } from './useSessionStore.js';

/** Has the service erase the account, and leaves nothing of it on the phone. */
export default async function deleteAccount(confirmation) {
  // Left open, the socket would report the deletion as a revoked phone.
  world.socket.close();
  try {
    await world.api.requestDeletion(confirmation);
  } catch (error) {
    const { baseUrl, token } = useSessionStore.getState();
    if (token) {
      world.socket.open({ baseUrl, token });
    }
    throw error;
  }
  await forgetAccount();
}
