/** Runs in a host's network, and hands its parent a socket listening there. */
import { createServer } from 'node:net';

const server = createServer().listen(Number(process.argv[2]), '127.0.0.1', () =>
  process.send('listening', server),
);
process.on('disconnect', () => process.exit());
