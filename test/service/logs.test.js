import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  assertHas,
  logEntry,
  refused,
  serviceForThisFile,
  times,
} from './support/fixture.js';

const service = await serviceForThisFile();

// A restart marks the timeline at once, as its job would within a minute.
async function later(minutes) {
  await service.stop();
  service.clock.advance({ minutes });
  await service.start();
}

async function allPages(phone, filters) {
  const page = await phone.get(`/v1/logs?${new URLSearchParams(filters)}`);
  const cursor = page.nextCursor;
  return cursor
    ? [...page.logs, ...(await allPages(phone, { ...filters, cursor }))]
    : page.logs;
}

async function writeHistory() {
  const { phone, gate } = await service.enrolled();
  const { group } = await phone.post('/v1/groups', { name: 'Lab' });
  await phone.setMode('disabled', group.id);
  const lab = await phone.enrollGate({ groupId: group.id });
  const now = service.clock.now();
  await later(24 * 60 - now.getUTCHours() * 60 - now.getUTCMinutes());
  for (const minutes of [5, 5, 600, 5, 900, 5, 5]) {
    await later(minutes);
    await phone.approve((await gate.login()).id);
    await lab.login();
    await phone.deny((await gate.login()).id);
  }
  const ages = [7, 300, 1000].map(minutes => minutes * 60);
  await gate.sync({ log: ages.map(age => logEntry({ age })) });
  return { phone, gate, group, everything: await phone.logs() };
}

const { phone, gate, group, everything } = await writeHistory();

test('pages run newest first with no gap or repeat, late reports in their place', async () => {
  const instants = everything.map(({ createdAt }) => createdAt);
  assert.equal(instants.length, 24);
  assert.deepEqual(instants, instants.toSorted().reverse());
  for (const limit of [1, 5, 24]) {
    assert.deepEqual(await allPages(phone, { limit }), everything);
  }
});

test('any mix of filters gives exactly the matching rows, with both ends inclusive', async () => {
  const instant = fc
    .tuple(fc.constantFrom(...everything), fc.constantFrom(-1, 0, 1, 200_000))
    .map(([{ createdAt }, ms]) =>
      new Date(Date.parse(createdAt) + ms).toISOString(),
    );
  const parts = {
    groupId: fc.constantFrom(phone.groupId, group.id),
    serverId: fc.constant(gate.serverId),
    status: fc.constantFrom('approved', 'denied', 'loggedOnly'),
    from: instant,
    to: instant,
  };
  const mixes = fc.tuple(fc.record(parts), fc.subarray(Object.keys(parts)));
  for (const [values, keys] of fc.sample(mixes, { seed: 22, numRuns: 100 })) {
    const [from, to] = [values.from, values.to].sort();
    const filters = Object.fromEntries(
      keys.map(key => [key, { ...values, from, to }[key]]),
    );
    const passes = {
      from: row => row.createdAt >= from,
      to: row => row.createdAt <= to,
    };
    const matches = row =>
      keys.every(key => passes[key]?.(row) ?? row[key] === values[key]);
    assert.deepEqual(
      await allPages(phone, { ...filters, limit: 4 }),
      everything.filter(matches),
    );
  }
});

test('a time filter reaches past many newer rows', async () => {
  const busy = await service.enrolled('disabled');
  const first = await busy.phone.request((await busy.gate.login()).id);
  service.clock.advance({ seconds: 1 });
  await times(100, () => busy.gate.login());
  assert.deepEqual(
    await allPages(busy.phone, { to: first.createdAt, limit: 1 }),
    [first],
  );
  assert.equal((await busy.phone.logs()).length, 50);
});

test('a reversed range and malformed filters are refused by field', async () => {
  const search = query =>
    refused(phone.call('GET', `/v1/logs?${query}`), 400, 'invalid');
  assertHas(await search('from=2027-01-02T00:00:00Z&to=2027-01-01T00:00:00Z'), {
    message: 'The start date is after the end date.',
  });
  for (const query of [
    'cursor=x',
    'limit=201',
    'status=fine',
    'from=today',
    'to=2016-12-31T23:59:60Z',
  ]) {
    assertHas(await search(query), { field: query.split('=')[0] });
  }
});
