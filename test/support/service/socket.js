import assert from 'node:assert/strict';
import { once } from 'node:events';
import WebSocket from 'ws';
import { waitUntil } from '../waitUntil.js';

/** A socket that keeps every message, and has not said hello yet. */
export async function connectSocket({ url, ca }) {
  const ws = new WebSocket(`${url.replace(/^http/, 'ws')}/v1/socket`, { ca });
  const messages = [];
  ws.on('message', data => messages.push(JSON.parse(data)));
  const closed = new Promise(resolve => {
    ws.on('close', (code, reason) => resolve({ code, reason: `${reason}` }));
  });
  await once(ws, 'open');
  ws.on('error', () => {});

  const waitFor = predicate =>
    waitUntil(
      () => messages.find(predicate) ?? assert.fail('No such message.'),
    );

  return {
    ws,
    messages,
    closed,
    waitFor,
    send: message => ws.send(JSON.stringify(message)),
    close: () => ws.terminate(),
    async waitForRequest(id, status = 'pending') {
      const isIt = ({ request }) =>
        request?.id === id && request.status === status;
      return (await waitFor(isIt)).request;
    },
    waitForNotice: async kind =>
      (await waitFor(({ notice }) => notice?.kind === kind)).notice,
  };
}

export async function openSocket(client, token) {
  const socket = await connectSocket(client);
  socket.send({ type: 'hello', token });
  await socket.waitFor(({ type }) => type === 'ready');
  return socket;
}
