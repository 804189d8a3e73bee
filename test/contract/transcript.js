const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

const RANDOM = [
  'ticket',
  'token',
  'pushToken',
  'offlineSecret',
  'reference',
  'nextCursor',
];

// The fake does not work these out: a test of a screen sets them.
const GIVEN = ['upToDate', 'newAddress'];

const spelling = code => code.replace(/\w/g, 'X');

/** A run's replies, in a form that is equal wherever the behaviour is. */
export function comparable(transcript) {
  const ids = new Map();
  const text = JSON.stringify(transcript, (key, value) => {
    if (value !== null && [...RANDOM, ...GIVEN].includes(key)) {
      return typeof value;
    }
    if (key === 'keys' || key === 'code') {
      return [value].flat().map(spelling);
    }
    if (value?.constructor === Object) {
      return Object.fromEntries(Object.entries(value).sort());
    }
    if (UUID.test(value)) {
      ids.set(value, ids.get(value) ?? `id ${ids.size}`);
      return ids.get(value);
    }
    return TIME.test(value) ? 'time' : value;
  });
  return JSON.parse(text);
}

/** The same API, which also writes down each reply and each refusal. */
export function recorded(api, transcript) {
  const calls = Object.keys(api).map(call => [
    call,
    async (...args) => {
      try {
        const reply = await api[call](...args);
        transcript.push({ call, reply });
        return reply;
      } catch (error) {
        const { status, code: refusal, field, body } = error;
        transcript.push({
          call,
          status,
          refusal,
          field,
          request: body?.request,
        });
        throw error;
      }
    },
  ]);
  return Object.fromEntries(calls);
}
