import { once } from 'node:events';
import { createServer } from 'node:net';

/** `port` if it is free on loopback; otherwise 0, which asks for any free one. */
export async function usualPortOrAny(port) {
  const probe = createServer();
  try {
    await once(probe.listen(port, '127.0.0.1'), 'listening');
    await once(probe.close(), 'close');
    return port;
  } catch {
    return 0;
  }
}
