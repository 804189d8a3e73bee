const PUSHED = ['request', 'notice'];

/** Push without a vendor: it rides the service's own socket. */
export function createPushChannel({ socket, notifications }) {
  let token = null;
  const waiting = [];

  // Each connection names its own token, just after it reports being open.
  socket.onState(() => {
    token = null;
  });
  socket.onMessage(message => {
    if (message.type === 'ready') {
      token = message.pushToken;
      waiting.splice(0).forEach(resolve => resolve(token));
    }
  });

  return {
    /** Resolves to this channel's token, once the service has named it. */
    register: async () =>
      token ?? new Promise(resolve => waiting.push(resolve)),
    onMessage: listener =>
      socket.onMessage(message => {
        if (PUSHED.includes(message.type)) {
          listener(message);
        }
      }),
    onOpen: listener => notifications.onOpen(listener),
  };
}
