import { once } from 'node:events';
import { createServer } from 'node:http';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body {
    max-width: 44rem; margin: 0 auto; padding: 20px;
    color: light-dark(#1b3247, #e8eef3); background: light-dark(#fff, #0b1014);
  }
  article { border-top: 1px solid light-dark(#d9e1e8, #2a3743); }
  h2 { font-size: 17px; margin-bottom: 0; }
  p { margin-top: 0; color: light-dark(#526678, #9daebd); }
  h2, p, pre { white-space: pre-wrap; overflow-wrap: anywhere; }
`;

const escaped = text =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const article = ({ subject, to, receivedAt, text }) => `
  <article>
    <h2>${escaped(subject)}</h2>
    <p>To ${escaped(to)} at ${receivedAt.toLocaleTimeString()}</p>
    <pre>${escaped(text)}</pre>
  </article>`;

const page = messages => `<!doctype html>
  <html lang="en">
  <meta name="viewport" content="width=device-width">
  <title>Shellnod mail inbox</title>
  <style>${STYLE}</style>
  <main>
    <h1>Mail inbox</h1>
    <p>What the service has sent, newest first. Reload to see new mail.</p>
    ${messages.map(article).reverse().join('')}
  </main>`;

/** Shows an inbox's messages in the browser, as text. */
export async function startMailPage({ messages, port = 0 }) {
  const server = createServer((request, response) => {
    response.writeHead(200, {
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy':
        "default-src 'none'; style-src 'unsafe-inline'",
      'cache-control': 'no-store',
    });
    response.end(page(messages));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () =>
      new Promise(closed => server.close(closed).closeAllConnections()),
  };
}
