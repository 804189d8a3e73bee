import createEmitter from '../utils/createEmitter.js';

const HEARTBEAT_MS = 25_000;
const ANSWER_MS = 8_000;
const RETRY_MS = { first: 500, longest: 20_000 };
const CLOSE_SIGNED_OUT = 4401;

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The service's WebSocket, held open from `open()` until `close()`. */
export function createSocket(WebSocket) {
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
    const ceiling = Math.min(
      RETRY_MS.first * 2 ** failures++,
      RETRY_MS.longest,
    );
    // The spread keeps phones from all returning at once after a restart.
    schedule(connect, (ceiling * (1 + Math.random())) / 2);
    states.emit('closed');
  }

  // React Native's WebSocket never notices a dead network by itself.
  function ping() {
    schedule(retryLater, ANSWER_MS);
    line.send(JSON.stringify({ type: 'ping' }));
  }

  function receive({ data }) {
    const message = parse(data);
    if (!message?.type) {
      return;
    }
    schedule(ping, HEARTBEAT_MS);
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
    schedule(retryLater, ANSWER_MS);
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
