import axios from 'axios';

const TIMEOUT_MS = 12_000;

/** `message` is a finished sentence for the screen. */
export class ApiError extends Error {
  constructor({ status, code, message, field = null, body = null }) {
    super(message);
    Object.assign(this, { name: 'ApiError', status, code, field, body });
  }
}

const noAnswer = message =>
  new ApiError({ status: 0, code: 'offline', message });

// A proxy or a Wi-Fi portal can answer in the service's place. Its 401 must
// not sign anyone out, and its 200 must not pass for an approval.
const foreignAnswer = () =>
  noAnswer('Shellnod is not answering at this address. Try again shortly.');

function readReply({ data }) {
  if (data === null || typeof data !== 'object') {
    throw foreignAnswer();
  }
  return data;
}

function readFailure({ response }) {
  if (!response) {
    throw noAnswer(
      'The service did not answer. Check your connection and try again.',
    );
  }
  const { status, data: body } = response;
  if (typeof body?.code !== 'string' || typeof body.message !== 'string') {
    throw foreignAnswer();
  }
  throw new ApiError({ ...body, status, body });
}

/** An axios instance that resolves to the body and rejects with ApiError. */
export function createHttp(timeout = TIMEOUT_MS) {
  const http = axios.create({ timeout });
  http.interceptors.response.use(readReply, readFailure);
  return http;
}
