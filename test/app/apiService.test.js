/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createApi } from '../../src/services/apiService.js';

let server, baseUrl, api, seen, answer;

const json = (status, body) => response =>
  response
    .writeHead(status, { 'Content-Type': 'application/json' })
    .end(JSON.stringify(body));

beforeEach(async () => {
  answer = json(200, {});
  server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    seen = {
      method,
      url,
      bearer: headers.authorization,
      body: await text(request),
    };
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
  api = createApi();
  api.configure({ baseUrl, token: 'secret' });
});

afterEach(() => server.close().closeAllConnections());

test('sends JSON with the bearer token, and resolves to the body', async () => {
  answer = json(200, { request: { id: 'a1' } });
  await expect(api.decide('a1', { decision: 'deny' })).resolves.toEqual({
    request: { id: 'a1' },
  });
  expect(seen).toEqual({
    method: 'POST',
    url: '/v1/requests/a1/decision',
    bearer: 'Bearer secret',
    body: '{"decision":"deny"}',
  });
});

test('sends no token once it is withdrawn', async () => {
  api.configure({ baseUrl, token: null });
  await api.signIn({});
  expect(seen.bearer).toBeUndefined();
});

test('leaves out the filters that are not set', async () => {
  await api.listLogs({ groupId: null, status: 'denied', cursor: 'a&b' });
  expect(seen.url).toBe('/v1/logs?status=denied&cursor=a%26b');
});

test('rejects with the service’s code, message, field and body', async () => {
  const body = {
    code: 'conflict',
    message: 'Already invited.',
    field: 'email',
  };
  answer = json(409, body);
  await expect(api.invite('g1', {})).rejects.toMatchObject({
    status: 409,
    ...body,
    body,
  });
});

test.each([
  ['a dropped connection', response => response.destroy()],
  ['a Wi-Fi portal’s page', response => response.end('<h1>Welcome</h1>')],
  ['a proxy’s 401', response => response.writeHead(401).end('Who are you?')],
  ['a proxy’s 502', json(502, { message: 'Bad gateway' })],
])('takes %s for being offline', async (_, foreign) => {
  answer = foreign;
  await expect(api.listRequests()).rejects.toMatchObject({
    status: 0,
    code: 'offline',
  });
});

test('gives up on a service that never answers', async () => {
  answer = () => {};
  api = createApi({ timeoutMs: 50 });
  api.configure({ baseUrl, token: 'secret' });
  await expect(api.listRequests()).rejects.toMatchObject({ code: 'offline' });
});
