import { WebSocketServer } from 'ws';
import { convertToRefusal } from '../http/errorHandler.js';
import {
  MAX_SOCKET_MESSAGE_BYTES,
  MAX_SOCKET_MESSAGES_PER_BEAT,
} from '../limits.js';
import { isOlderThan, MINUTE } from '../time.js';
import { CLOSE, sendText } from './phones.js';

const SOCKET_PATH = '/v1/socket';
const CLOSE_TIMEOUT_MS = 2000;
const HELLO_WITHIN_MS = 30_000;
const BEAT_MS = 60_000;
const CHECK_TOKEN_EVERY_SEC = 5 * MINUTE;

function parse(data) {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
}

class Conversation {
  messagesThisBeat = 0;
  awaitsPong = false;
  token = null;
  checkedAt = null;

  constructor(context, socket) {
    this.context = context;
    this.socket = socket;
    this.helloTimer = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
  }

  say(message) {
    const now = this.context.clock.now();
    sendText(this.socket, JSON.stringify({ ...message, now }));
  }

  checkToken() {
    this.checkedAt = this.context.clock.now();
    return this.context.authenticatePhone(this.token);
  }

  async greet(token) {
    this.token = token;
    clearTimeout(this.helloTimer);
    const device = await this.checkToken();
    if (this.socket.readyState === this.socket.OPEN) {
      this.context.phones.add(device.id, this.socket);
      this.say({ type: 'ready', pushToken: `socket:${device.id}` });
    }
  }

  // The check also keeps a phone that only listens from counting as idle.
  async answerPing() {
    const now = this.context.clock.now();
    if (isOlderThan(this.checkedAt, CHECK_TOKEN_EVERY_SEC, now)) {
      await this.checkToken();
    }
    this.say({ type: 'pong' });
  }

  async hear(data) {
    const { type, token } = parse(data);
    const greeted = this.token !== null;
    if (++this.messagesThisBeat > MAX_SOCKET_MESSAGES_PER_BEAT) {
      this.socket.close(CLOSE.policy, 'tooMany');
    } else if (!greeted) {
      await this.greet(
        type === 'hello' && typeof token === 'string' ? token : '',
      );
    } else if (type === 'ping') {
      await this.answerPing();
    }
  }

  // A dozing phone sends nothing, but its network stack still answers a ping.
  beat() {
    if (this.messagesThisBeat > 0) {
      this.messagesThisBeat = 0;
      this.awaitsPong = false;
    } else if (this.awaitsPong) {
      this.socket.terminate();
    } else {
      this.awaitsPong = true;
      this.socket.ping();
    }
  }
}

function closeWithError(log, socket, error) {
  const { status, code } = convertToRefusal(error, log, SOCKET_PATH);
  socket.close(status === 401 ? CLOSE.signedOut : CLOSE.tryLater, code);
}

function handleConnection(context, socket) {
  const conversation = new Conversation(context, socket);
  const heartbeatTimer = setInterval(() => conversation.beat(), BEAT_MS);

  socket.on('message', data =>
    conversation
      .hear(data)
      .catch(error => closeWithError(context.log, socket, error)),
  );
  socket.on('pong', () => (conversation.awaitsPong = false));
  // On a protocol error, ws itself closes the socket with the matching code.
  socket.on('error', () => {});
  socket.on('close', () => {
    clearInterval(heartbeatTimer);
    clearTimeout(conversation.helloTimer);
  });
}

/**
 * Serves the phones' WebSocket on `app`'s port. Upgrades bypass Fastify's
 * router, which would retain a request and a reply for each open socket.
 */
export function attachSocketServer(app, context) {
  const socketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });
  const acceptSocket = socket => handleConnection(context, socket);

  app.server.on('upgrade', (request, connection, head) =>
    socketServer.handleUpgrade(request, connection, head, acceptSocket),
  );
  app.addHook('preClose', async () => {
    socketServer.close();
    socketServer.clients.forEach(socket => socket.close());
  });
}
