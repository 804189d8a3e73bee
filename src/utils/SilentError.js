/** Stops an action that nobody is waiting for any more. It is never shown. */
export default class SilentError extends Error {
  silent = true;
}
