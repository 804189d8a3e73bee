import { world } from './world.js';

/**
 * Asks for fingerprint, face or passcode. A phone whose screen lock has been
 * removed, which itself takes the passcode, must not lock its owner out.
 */
export async function ownerIsPresent(promptTitle) {
  const { secureStore } = world;
  const canAsk = await secureStore.canConfirmOwner();
  return !canAsk || secureStore.confirmOwner(promptTitle);
}
