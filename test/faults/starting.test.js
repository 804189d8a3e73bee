import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOf } from '../support/service/http.js';
import {
  spawnService,
  startServiceProcess,
} from '../support/service/process.js';
import { makeSurroundings } from '../support/service/surroundings.js';

test('processes that start together on an empty database share one schema and one key', async t => {
  const surroundings = await makeSurroundings();
  const starts = [1, 2, 3].map(() => startServiceProcess(surroundings));
  t.after(async () => {
    await Promise.allSettled(
      starts.map(async start => (await start).program.kill()),
    );
    await surroundings.close();
  });
  const [first, ...others] = await Promise.all(starts);
  const phone = await first.signUp();
  for (const other of others) {
    assert.deepEqual(await bodyOf(other.call('GET', '/health')), {
      status: 'ok',
    });
    assert.equal((await other.signIn(phone)).account.id, phone.account.id);
  }

  const wrongKey = { DATA_KEYS: `1:${'0'.repeat(64)}` };
  const { code, stderr } = await spawnService(surroundings, wrongKey).exit;
  assert.equal(code, 1);
  assert.match(stderr, /Key 1 in DATA_KEYS is not the one/);
});
