import { createServer } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * Starts an HTTP proxy on the host's loopback that tunnels every CONNECT to
 * `service`. Returns its `address` and the `requests` that it has received.
 */
export async function startProxy({ host, service }) {
  const requests = [];
  const proxy = createServer().on('connect', ({ url, headers }, client) => {
    requests.push({ url, authorization: headers['proxy-authorization'] });
    client.write('HTTP/1.1 200 Connection established\r\n\r\n');
    pipeline(client, connect(service.port, '127.0.0.1'), client, () => {});
  });
  const listener = await host.listen();
  listener.on('connection', socket => proxy.emit('connection', socket));
  return { address: `127.0.0.1:${listener.address().port}`, requests };
}
