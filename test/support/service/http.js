import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';

/**
 * Returns `call(method, path, {token, body, from, headers})`, which resolves to
 * `{status, headers, body}`. A body that is not text travels as JSON.
 */
export function createCaller({ url, caFile }) {
  const transport = url.startsWith('https:') ? https : http;
  const ca = caFile && readFileSync(caFile);
  const agent = new transport.Agent({ keepAlive: true, timeout: 30_000, ca });

  async function call(method, path, { token, body, from, headers } = {}) {
    const isJson = typeof body === 'object';
    const request = transport.request(url + path, {
      agent,
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(from && { 'x-forwarded-for': from }),
        ...(body !== undefined && {
          'content-type': isJson ? 'application/json' : 'text/plain',
        }),
        ...headers,
      },
    });
    request.end(isJson ? JSON.stringify(body) : body);
    const [response] = await once(request, 'response');
    const content = await text(response);
    const gotJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: gotJson ? JSON.parse(content) : content,
    };
  }

  function dropIdleConnections() {
    Object.values(agent.freeSockets)
      .flat()
      .forEach(socket => socket.destroy());
  }

  return { call, ca, dropIdleConnections };
}

export async function bodyOf(call) {
  const { status, body } = await call;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

/** Asserts a refusal's status and code, and returns its body. */
export async function refused(call, status, code) {
  const reply = await call;
  assert.deepEqual([reply.status, reply.body.code], [status, code]);
  return reply.body;
}
