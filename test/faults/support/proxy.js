import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';

const PAGE = '<html><body>\nresult=ok\nstatus=approved\n</body></html>\n';

/** Ends TLS in front of a service process, as an operator's proxy would. */
export async function startProxy({ certFile, keyFile }) {
  let handle;
  const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
  const server = https.createServer(tls, (...exchange) => handle(...exchange));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const sendPage = (response, status) =>
    response.writeHead(status, { 'content-type': 'text/html' }).end(PAGE);

  function forward(port, request, response) {
    const { method, url: path, headers } = request;
    const target = { host: '127.0.0.1', port, agent: false };
    const onward = http.request({ ...target, method, path, headers }, answer =>
      answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    );
    onward.on('error', () =>
      response.headersSent ? response.destroy() : sendPage(response, 502),
    );
    request.pipe(onward);
  }

  return {
    url: `https://127.0.0.1:${server.address().port}`,
    forwardTo({ port }) {
      handle = (request, response) => forward(port, request, response);
    },
    answerWithPage(status) {
      handle = (request, response) => sendPage(response, status);
      server.closeAllConnections();
    },
    close: () => server.close().closeAllConnections(),
  };
}
