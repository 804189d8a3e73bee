import { readFileSync } from 'node:fs';
import { createServer } from 'node:https';
import { text } from 'node:stream/consumers';

/** Decides what a host finds at the service's address. At first, the service. */
export async function createNetwork(host, service) {
  let listener;
  const sockets = [];

  /** Ends each connection and refuses new ones, as a stopped service does. */
  function cut() {
    listener?.close();
    sockets.splice(0).forEach(socket => socket.destroy());
  }

  async function replaceWith(open) {
    cut();
    listener = await open();
    return listener.on('connection', socket => {
      sockets.push(socket.on('error', () => {}));
    });
  }

  const connect = (other = service) =>
    replaceWith(() => host.expose(service.port, other.port));

  /** Accepts connections and never says a word. */
  const goSilent = () => replaceWith(() => host.listen(service.port));

  /**
   * Serves HTTPS at the service's address. `respond({path, headers, body})`
   * returns each reply as `{status, headers, body}`.
   */
  async function impersonate(respond, { certFile, keyFile } = service) {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    const server = createServer(tls, (request, response) =>
      text(request)
        .then(body =>
          respond({ path: request.url, headers: request.headers, body }),
        )
        .then(({ status = 200, headers, body }) =>
          response.writeHead(status, headers).end(body),
        )
        .catch(() => response.destroy()),
    );
    (await goSilent()).on('connection', socket =>
      server.emit('connection', socket),
    );
  }

  /** Passes all on to the service. Gives a function that tells what was sent. */
  async function record() {
    const sent = [];
    await impersonate(({ path, headers, body }) => {
      sent.push(path, JSON.stringify(headers), body);
      const { authorization } = headers;
      return service.call('POST', path, { body, headers: { authorization } });
    });
    return () => sent.join('\n');
  }

  await connect();
  return { cut, connect, goSilent, impersonate, record };
}
