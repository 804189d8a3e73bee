import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { connectSocket } from '../support/service/socket.js';
import { APP_ROUTES, CALLERS, GATE_ROUTES } from './support/accessTable.js';
import {
  approvedLogin,
  assertHas,
  bodyOf,
  callAsGate,
  freshEmail,
  serviceForThisFile,
  times,
} from './support/fixture.js';

const service = await serviceForThisFile();

// An account becomes a member as soon as it has an invited address. So the
// invited caller is one who has begun to sign up with it, but has not proved it.
async function setScene() {
  const { phone: owner, gate } = await service.enrolled();
  const [manager, member, invited, revoked, stranger] = await times(5, () =>
    service.signUp(),
  );
  const group = `/v1/groups/${owner.groupId}`;
  const emptyGroup = (await owner.post('/v1/groups', { name: 'Empty' })).group;
  for (const groupId of [owner.groupId, emptyGroup.id]) {
    await owner.invite(manager, 'manager', groupId);
    await owner.invite(member, 'member', groupId);
  }
  const { email } = await owner.invite({ email: freshEmail() }, 'manager');
  const claim = {
    token: invited.token,
    body: { email, password: invited.password },
  };
  await bodyOf(service.call('POST', '/v1/auth/sign-up', claim));
  await owner.post(
    `${group}/members/${(await owner.invite(revoked, 'manager')).id}/revoke`,
  );
  const otherGate = { token: (await owner.enrollGate()).enrollment.secret };

  return {
    callers: {
      owner,
      manager,
      member,
      invited,
      revoked,
      stranger,
      otherGate,
      nobody: {},
    },
    gate,
    emptyGroup,
    sparePhone: await service.signIn(owner),
    spareMember: await owner.invite({ email: freshEmail() }),
    draft: await owner.post('/v1/emergency-keys'),
    async trustAnAddress() {
      await approvedLogin({ phone: owner, gate });
      return (await owner.get(group)).trusted[0].id;
    },
  };
}

const scene = await setScene();
const { owner } = scene.callers;
const tokenOf = caller => scene.callers[caller].token;

test('the table names every route', () => {
  const { paths } = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  const named = [
    ...APP_ROUTES.map(([route]) => route),
    ...GATE_ROUTES.map(([route]) => `POST /gate/v1/${route}`),
  ];
  assert.deepEqual(new Set(named), new Set(routes));
});

test('only active members find the group in any list', async () => {
  await scene.gate.login();
  const filters = [
    `groupId=${owner.groupId}`,
    `serverId=${scene.gate.serverId}`,
  ];
  for (const list of [
    'requests',
    'groups',
    'servers',
    'logs',
    ...filters.map(each => `logs?${each}`),
  ]) {
    const seeing = [];
    for (const caller of CALLERS) {
      const { body } = await service.call('GET', `/v1/${list}`, {
        token: tokenOf(caller),
      });
      if (JSON.stringify(body).includes(owner.groupId)) {
        seeing.push(caller);
      }
    }
    assert.deepEqual(seeing, ['owner', 'manager', 'member'], list);
  }
});

test("nobody reaches another group's rows through a group of their own", async () => {
  const { stranger } = scene.callers;
  const own = `/v1/groups/${stranger.groupId}`;
  const trustId = await scene.trustAnAddress();
  assertHas(await stranger.call('DELETE', `${own}/trusted/${trustId}`), {
    status: 404,
  });
  assertHas(
    await stranger.call(
      'POST',
      `${own}/members/${scene.spareMember.id}/revoke`,
    ),
    { status: 404 },
  );
  await stranger.patch(own, { id: owner.groupId, mode: 'disabled' });
  assertHas(await scene.gate.sync(), { mode: 'strict' });
});

test("a gate's secret opens no socket", async () => {
  const socket = await connectSocket(service);
  socket.send({ type: 'hello', token: tokenOf('otherGate') });
  assertHas(await socket.closed, { code: 4401 });
});

for (const [route, fields, allowed] of GATE_ROUTES) {
  test(`POST /gate/v1/${route} tells and changes nothing for anyone else`, async () => {
    const { id } = await scene.gate.login();
    for (const caller of CALLERS) {
      const answer = await callAsGate(
        service,
        route,
        { id, ...fields },
        { token: tokenOf(caller) },
      );
      assertHas(answer, {
        result: allowed.includes(caller) ? 'ok' : 'error',
        status: undefined,
      });
    }
    assertHas(await owner.request(id), { status: 'pending' });
  });
}

for (const [route, statuses, prepare] of APP_ROUTES) {
  test(`${route} answers ${statuses.join(' ')}`, async () => {
    const [method, template] = route.split(' ');
    const got = [];
    // The owner goes last, since the owner's call may remove its subject.
    for (const caller of CALLERS.toReversed()) {
      const { body, ...params } = {
        id: owner.groupId,
        ...(await prepare?.(scene)),
      };
      const path = template.replace(/\{(\w+)\}/g, (_, name) => params[name]);
      got.unshift(
        (await service.call(method, path, { token: tokenOf(caller), body }))
          .status,
      );
    }
    assert.deepEqual(got, statuses);
  });
}
