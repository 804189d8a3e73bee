import SilentError from '../utils/SilentError.js';
import { syncClock } from './useClockStore.js';
import { setOffline } from './useConnectionStore.js';
import useSessionStore, { endSession } from './useSessionStore.js';

const currentToken = () => useSessionStore.getState().token;

/** Wraps each call of an API in what every reply means for the whole app. */
export default function superviseApi(api) {
  let answers = 0;

  async function call(name, parameters) {
    const token = currentToken();
    const answersBefore = answers;
    const sentAt = Date.now();
    const [{ value, reason: error }] = await Promise.allSettled([
      api[name](...parameters),
    ]);
    if (currentToken() !== token) {
      throw new SilentError('The session that made this call has ended.');
    }
    if (error?.code !== 'offline') {
      answers += 1;
      setOffline(false);
    } else if (answers === answersBefore) {
      // A call that was lost before a newer answer says nothing about now.
      setOffline(true);
    }
    if (error?.status === 401 && token) {
      await endSession(error.code);
    }
    if (error) {
      throw error;
    }
    syncClock(value, Date.now() - sentAt);
    return value;
  }

  const calls = Object.keys(api).map(name => [
    name,
    (...parameters) => call(name, parameters),
  ]);
  return {
    ...Object.fromEntries(calls),
    configure: target => api.configure(target),
  };
}
