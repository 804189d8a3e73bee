/** @jest-environment node */
import { on, once } from 'node:events';
import { WebSocket, WebSocketServer } from 'ws';
import { createPushChannel } from '../../src/services/pushChannelService.js';
import { createSocket } from '../../src/services/socketService.js';

let server, connections, socket, dialled;

class CountedWebSocket extends WebSocket {
  constructor(url) {
    super(url);
    dialled.push(url);
  }
}

const next = subscribe =>
  new Promise(resolve => {
    const stop = subscribe(value => {
      stop();
      resolve(value);
    });
  });

const hear = async line => JSON.parse((await once(line, 'message'))[0]);

/** Resolves once the app has received the message. */
function say(line, message) {
  line.send(JSON.stringify(message));
  return next(socket.onMessage);
}

async function accept() {
  const [line] = (await connections.next()).value;
  return Object.assign(line, { hello: await hear(line) });
}

async function welcome(pushToken = 'channel') {
  const line = await accept();
  await say(line, { type: 'ready', pushToken });
  return line;
}

function hangUp(line, code, reason) {
  line.close(code, reason);
  return next(socket.onState);
}

/** Runs the socket's one timer, and returns how long it was set for. */
function skipWait() {
  const before = jest.now();
  jest.advanceTimersToNextTimer();
  return jest.now() - before;
}

// The connections are real. Only the waits between them are skipped.
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  connections = on(server, 'connection');
  dialled = [];
  socket = createSocket(CountedWebSocket);
  socket.open({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    token: 'secret',
  });
});

afterEach(() => {
  socket.close();
  server.clients.forEach(line => line.terminate());
  server.close();
});

test('gives the token in its first message, never in the address', async () => {
  expect((await accept()).hello).toEqual({ type: 'hello', token: 'secret' });
  expect(dialled).toEqual([
    `ws://127.0.0.1:${server.address().port}/v1/socket`,
  ]);
});

test('skips what is no message, and passes on the rest', async () => {
  const line = await welcome();
  ['{', 'null', '7'].forEach(noise => line.send(noise));
  const change = { type: 'changed', subject: 'keys' };
  expect(await say(line, change)).toEqual(change);
});

test('keeps a connection that answers its heartbeat, and replaces one that does not', async () => {
  const line = await welcome();
  expect(skipWait()).toBe(25_000);
  expect(await hear(line)).toEqual({ type: 'ping' });
  await say(line, { type: 'pong' });
  expect(skipWait()).toBe(25_000);
  expect(dialled).toHaveLength(1);

  const state = next(socket.onState);
  expect(skipWait()).toBe(8_000);
  expect(await state).toBe('closed');
  skipWait();
  expect((await accept()).hello.token).toBe('secret');
});

test('waits longer after each failure, up to 20 s, and afresh after a success', async () => {
  async function expectRetryWithin(line, ceilingMs) {
    await hangUp(line);
    const { length } = dialled;
    jest.advanceTimersByTime(ceilingMs / 2 - 1);
    expect(dialled).toHaveLength(length);
    let waitedMs = ceilingMs / 2 - 1;
    while (dialled.length === length && jest.getTimerCount() > 0) {
      waitedMs += skipWait();
    }
    expect(dialled).toHaveLength(length + 1);
    expect(waitedMs).toBeLessThanOrEqual(ceilingMs);
  }

  for (const seconds of [0.5, 1, 2, 4, 8, 16, 20, 20]) {
    await expectRetryWithin(await accept(), seconds * 1000);
  }
  await expectRetryWithin(await welcome(), 500);
});

test('gives up on a service that accepts the connection and says nothing', async () => {
  await accept();
  jest.advanceTimersByTime(8_500);
  expect(dialled).toHaveLength(2);
});

test('waking tests an open connection, and redials a closed one at once', async () => {
  const line = await welcome();
  socket.wake();
  expect(await hear(line)).toEqual({ type: 'ping' });

  await hangUp(line);
  socket.wake();
  expect(dialled).toHaveLength(2);
});

test.each(['unauthorized', 'deviceRevoked'])(
  'reports %s and stops trying',
  async reason => {
    expect(await hangUp(await accept(), 4401, reason)).toBe(reason);
    socket.wake();
    jest.advanceTimersByTime(60_000);
    expect(dialled).toHaveLength(1);
  },
);

test('stays closed once it is closed', async () => {
  const line = await welcome();
  socket.close();
  await once(line, 'close');
  jest.advanceTimersByTime(60_000);
  expect(dialled).toHaveLength(1);
});

test('the push channel has the token of the current connection, and carries only pushes', async () => {
  const channel = createPushChannel({ socket });
  const pushed = [];
  channel.onMessage(({ type }) => pushed.push(type));
  const token = channel.register();
  const line = await welcome('first');
  expect(await token).toBe('first');

  for (const type of ['pong', 'request', 'changed', 'notice']) {
    await say(line, { type });
  }
  expect(pushed).toEqual(['request', 'notice']);

  socket.open({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    token: 'other',
  });
  const atOpening = new Promise(resolve =>
    socket.onState(() => resolve(channel.register())),
  );
  await welcome('second');
  expect(await atOpening).toBe('second');
});
