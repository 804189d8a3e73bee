import { MAX_SOCKET_BACKLOG_BYTES, MAX_SOCKETS_PER_DEVICE } from '../limits.js';

export const CLOSE = { policy: 1008, tryLater: 1013, signedOut: 4401 };

/** Never waits. A phone that has stopped reading is dropped. */
export function sendText(socket, text) {
  if (socket.bufferedAmount > MAX_SOCKET_BACKLOG_BYTES) {
    socket.terminate();
  } else {
    socket.send(text);
  }
}

/** The sockets that this process holds, by device. */
export function createPhones() {
  const sockets = new Map();
  const socketsOf = deviceId => sockets.get(deviceId) ?? [];

  function remove(deviceId, socket) {
    const others = socketsOf(deviceId).filter(each => each !== socket);
    if (others.length > 0) {
      sockets.set(deviceId, others);
    } else {
      sockets.delete(deviceId);
    }
  }

  return {
    add(deviceId, socket) {
      const newestFirst = [socket, ...socketsOf(deviceId)];
      newestFirst.splice(MAX_SOCKETS_PER_DEVICE)[0]?.terminate();
      sockets.set(deviceId, newestFirst);
      socket.on('close', () => remove(deviceId, socket));
    },
    has: deviceId => sockets.has(deviceId),
    send(deviceId, text) {
      socketsOf(deviceId).forEach(socket => sendText(socket, text));
    },
    dismiss(deviceId) {
      for (const socket of socketsOf(deviceId)) {
        socket.close(CLOSE.signedOut, 'deviceRevoked');
      }
    },
  };
}
