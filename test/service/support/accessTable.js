import { randomUUID } from 'node:crypto';
import { freshEmail } from './fixture.js';

export const CALLERS = [
  'owner',
  'manager',
  'member',
  'invited',
  'revoked',
  'stranger',
  'otherGate',
  'nobody',
];

// The status that each of CALLERS gets.
const PUBLIC = status => CALLERS.map(() => status);
const SIGNED_IN = status => [...Array(6).fill(status), 401, 401];
const MEMBERS = [200, 200, 200, 404, 404, 404, 401, 401];
const MANAGERS = [200, 200, 403, 404, 404, 404, 401, 401];
const OWNER = [200, 403, 403, 404, 404, 404, 401, 401];
const GUESTS = [403, 200, 200, 404, 404, 404, 401, 401];
const OWN_ACCOUNT = [200, 404, 404, 404, 404, 404, 401, 401];

/**
 * `[route, statuses, prepare]`. `prepare(scene)` runs before each call, and
 * gives the path's parameters and the body. `id` is the shared group's unless
 * it says otherwise. Rows that end a caller's standing come last.
 */
export const APP_ROUTES = [
  ['GET /health', PUBLIC(200)],
  ...['sign-up', 'sign-in', 'forgot', 'resend', 'verify', 'reset'].map(step => [
    `POST /v1/auth/${step}`,
    PUBLIC(400),
  ]),
  ['GET /v1/account', SIGNED_IN(200)],
  [
    'POST /v1/account/password',
    SIGNED_IN(403),
    () => ({ body: { password: 'a guess', newPassword: 'a new password' } }),
  ],
  [
    'POST /v1/account/deletion',
    SIGNED_IN(400),
    () => ({ body: { email: freshEmail() } }),
  ],
  ['GET /v1/devices', SIGNED_IN(200)],
  [
    'PUT /v1/devices/current',
    SIGNED_IN(200),
    () => ({ body: { model: 'Pixel 9', os: 'Android 16' } }),
  ],
  [
    'POST /v1/devices/{id}/revoke',
    OWN_ACCOUNT,
    ({ sparePhone }) => ({ id: sparePhone.deviceId }),
  ],
  ['GET /v1/emergency-keys', SIGNED_IN(200)],
  [
    'POST /v1/emergency-keys',
    SIGNED_IN(403),
    () => ({ body: { password: 'a guess' } }),
  ],
  [
    'POST /v1/emergency-keys/test',
    SIGNED_IN(200),
    () => ({ body: { key: 'AAAAA-AAAAA' } }),
  ],
  [
    'POST /v1/emergency-keys/confirm',
    OWN_ACCOUNT,
    ({ draft }) => ({ body: { setId: draft.setId } }),
  ],
  ['GET /v1/requests', SIGNED_IN(200)],
  ['GET /v1/requests/{id}', MEMBERS, ({ gate }) => gate.login()],
  [
    'POST /v1/requests/{id}/decision',
    MEMBERS,
    async ({ gate }) => ({
      id: (await gate.login()).id,
      body: { decision: 'approve' },
    }),
  ],
  ['GET /v1/logs', SIGNED_IN(200)],
  ['GET /v1/groups', SIGNED_IN(200)],
  ['POST /v1/groups', SIGNED_IN(200), () => ({ body: { name: 'New' } })],
  ['GET /v1/groups/{id}', MEMBERS],
  ['PATCH /v1/groups/{id}', MANAGERS, () => ({ body: { mode: 'strict' } })],
  [
    'PATCH /v1/groups/{id}',
    MANAGERS,
    () => ({ body: { offlineWindowSec: 90 } }),
  ],
  ['PATCH /v1/groups/{id}', OWNER, () => ({ body: { name: 'Renamed' } })],
  ['DELETE /v1/groups/{id}', OWNER, ({ emptyGroup }) => emptyGroup],
  [
    'DELETE /v1/groups/{id}/trusted/{trustId}',
    MEMBERS,
    async scene => ({ trustId: await scene.trustAnAddress() }),
  ],
  ['POST /v1/groups/{id}/enrollment-codes', OWNER],
  [
    'POST /v1/groups/{id}/members',
    OWNER,
    () => ({ body: { email: freshEmail(), role: 'member' } }),
  ],
  [
    'POST /v1/groups/{id}/members/{memberId}/revoke',
    OWNER,
    ({ spareMember }) => ({ memberId: spareMember.id }),
  ],
  ['GET /v1/servers', SIGNED_IN(200)],
  [
    'PATCH /v1/servers/{id}',
    OWNER,
    ({ gate }) => ({ id: gate.serverId, body: { name: 'Renamed' } }),
  ],
  [
    'POST /v1/servers/{id}/remove',
    OWNER,
    ({ gate }) => ({ id: gate.serverId }),
  ],
  ['POST /v1/groups/{id}/leave', GUESTS],
  ['POST /v1/auth/sign-out', SIGNED_IN(200)],
];

/** `[route, fields, callers that get "ok"]`, for a login of the shared server. */
export const GATE_ROUTES = [
  ['enroll', { code: 'AAAAAAAA', hostname: 'web-9' }, []],
  ['sync', { revision: randomUUID() }, ['otherGate']],
  ['login', { user: 'root', address: '::1', type: 'shell', left_ms: 1000 }, []],
  ['wait', {}, []],
  ['code', { proof: 'a'.repeat(64) }, []],
  ['withdraw', { reason: 'withdrawn' }, []],
];
