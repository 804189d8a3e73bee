import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { basename, extname } from 'node:path';
import { createProxyServer } from 'httpxy';
import { prepareAppBuild } from './appBuild.js';

const PAGE = 'index.html';
const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.ttf': 'font/ttf',
};

/**
 * Serves the app's browser build, fresh at each page load, and forwards `/v1`
 * to the service, which has no CORS and a certificate that browsers don't know.
 */
export async function startAppServer({ apiUrl, caFile, port = 0 }) {
  const agent = new Agent({ ca: readFileSync(caFile), keepAlive: true });
  const proxy = createProxyServer({
    target: apiUrl,
    agent,
    changeOrigin: true,
  });
  const server = createServer();
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const build = await prepareAppBuild();
  const connections = new Set();
  let files = [];

  async function serveFile(request, response) {
    const name = request.url.split('?')[0].slice(1) || PAGE;
    if (name === PAGE) {
      files = (await build.rebuild()).outputFiles;
    }
    const file = files.find(({ path }) => basename(path) === name);
    if (file) {
      response.setHeader('Content-Type', CONTENT_TYPES[extname(name)]);
    }
    response.writeHead(file ? 200 : 404).end(file?.contents);
  }

  // A failed forward hangs up, so the app meets what a phone would: no answer.
  server.on('request', (request, response) => {
    if (request.url.startsWith('/v1/')) {
      proxy.web(request, response).catch(() => response.destroy());
    } else {
      serveFile(request, response).catch(({ message }) =>
        response.writeHead(500, { 'Content-Type': 'text/plain' }).end(message),
      );
    }
  });
  server.on('upgrade', (request, socket, head) =>
    proxy.ws(request, socket, {}, head).catch(() => socket.destroy()),
  );
  server.on('connection', socket => {
    connections.add(socket.on('close', () => connections.delete(socket)));
  });

  return {
    appUrl: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close();
      connections.forEach(socket => socket.destroy());
      agent.destroy();
      await build.dispose();
    },
  };
}
