import createEmitter from '../utils/createEmitter.js';

const TIMING = {
  heartbeatMs: 25_000,
  answerMs: 8_000,
  firstRetryMs: 500,
  longestRetryMs: 20_000,
};
const CLOSE_SIGNED_OUT = 4401;

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The service's WebSocket, held open from `open()` until `close()`. */
export function createSocket(WebSocket, timing = TIMING) {
  const messages = createEmitter();
  const states = createEmitter();
  let target = null;
  let line = null;
  let isReady = false;
  let failures = 0;
  // One timer is enough: the socket awaits an answer, a heartbeat or a retry.
  let timer;

  function schedule(step, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function hangUp() {
    clearTimeout(timer);
    if (line) {
      line.onopen = line.onmessage = line.onclose = null;
      line.close();
    }
    line = null;
    isReady = false;
  }

  function retryLater() {
    hangUp();
    const { firstRetryMs, longestRetryMs } = timing;
    const ceiling = Math.min(firstRetryMs * 2 ** failures++, longestRetryMs);
    // The spread keeps phones from all returning at once after a restart.
    schedule(connect, (ceiling * (1 + Math.random())) / 2);
    states.emit('closed');
  }

  // React Native's WebSocket never notices a dead network by itself.
  function ping() {
    schedule(retryLater, timing.answerMs);
    line.send(JSON.stringify({ type: 'ping' }));
  }

  function receive({ data }) {
    const message = parse(data);
    if (!message?.type) {
      return;
    }
    schedule(ping, timing.heartbeatMs);
    if (message.type === 'ready') {
      isReady = true;
      failures = 0;
      states.emit('open');
    }
    messages.emit(message);
  }

  function handleClose({ code, reason }) {
    if (code !== CLOSE_SIGNED_OUT) {
      retryLater();
      return;
    }
    close();
    states.emit(reason === 'deviceRevoked' ? reason : 'unauthorized');
  }

  function connect() {
    hangUp();
    const { baseUrl, token } = target;
    line = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/v1/socket`);
    line.onopen = () => line.send(JSON.stringify({ type: 'hello', token }));
    line.onmessage = receive;
    line.onclose = handleClose;
    // A close event follows every error.
    line.onerror = () => {};
    schedule(retryLater, timing.answerMs);
  }

  function close() {
    target = null;
    hangUp();
  }

  return {
    open(newTarget) {
      target = newTarget;
      failures = 0;
      connect();
    },
    close,
    /** Reconnects now, or tests a connection that looks open. */
    wake() {
      if (isReady) {
        ping();
      } else if (target) {
        failures = 0;
        connect();
      }
    },
    onMessage: messages.on,
    onState: states.on,
  };
}
