import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createApi } from '../../src/services/apiService.js';
import { startService } from '../support/service.js';
import { fakeBackend, realBackend } from './backends.js';
import accounts from './scenarios/accounts.js';
import groups from './scenarios/groups.js';
import logins from './scenarios/logins.js';
import { createStage } from './stage.js';
import { comparable } from './transcript.js';

const SCENARIOS = { ...accounts, ...groups, ...logins };

async function play(scenario, backend) {
  const stage = createStage(backend);
  await scenario(stage);
  return comparable(stage.transcript);
}

describe('the fake API answers as the service does', () => {
  let service;
  before(async () => {
    service = await startService({ tls: false });
  });
  after(() => service?.close());

  for (const [name, scenario] of Object.entries(SCENARIOS)) {
    test(name, async () => {
      const real = await play(scenario, realBackend(service));
      assert.deepEqual(await play(scenario, fakeBackend()), real);
    });
  }
});

test('the scenarios make every call that the app has', async () => {
  const transcripts = await Promise.all(
    Object.values(SCENARIOS).map(scenario => play(scenario, fakeBackend())),
  );
  const made = transcripts
    .flat()
    .filter(({ reply }) => reply)
    .map(({ call }) => call);
  const unmade = Object.keys(createApi()).filter(call => !made.includes(call));
  assert.deepEqual(unmade, ['configure']);
});
