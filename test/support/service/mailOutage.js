import { once } from 'node:events';
import { createServer } from 'node:net';

/** A mail server that turns everyone away. */
export async function startMailOutage() {
  const server = createServer(socket => {
    socket.on('error', () => {});
    socket.resume().end('421 Service not available\r\n');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${server.address().port}`,
    close: () => server.close(),
  };
}
