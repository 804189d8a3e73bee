import assert from 'node:assert/strict';
import { waitUntil } from '../support/waitUntil.js';
import { CONNECTIVITY } from './support/outages.js';
import { assertHas, assertRejects, assertTakes } from './support/outcomes.js';
import { describeGate } from './support/suite.js';

const WRONG_RESPONSE = '00000000';
const WRONG_RESPONSE_BUDGET = 10;
const BUDGET_EXHAUSTED = /too many wrong responses/;

/** Types each wrong response in a login of its own. */
async function typeWrongResponses(rig, responseCount) {
  for (let index = 0; index < responseCount; index++) {
    const prompt = await rig.prompt();
    await assertRejects(prompt, WRONG_RESPONSE);
    await prompt.kill();
  }
}

async function assertResponseAdmits(rig, options) {
  const prompt = await rig.prompt(options);
  await assertTakes(prompt, await rig.responseTo(prompt));
}

for (const [connectivity, setUpNetwork] of Object.entries(CONNECTIVITY)) {
  describeGate(`a response typed at a gate that is ${connectivity}`, {}, it => {
    it('admits, and is logged', async rig => {
      setUpNetwork(rig);

      await assertResponseAdmits(rig);

      await rig.network.connect();
      await rig.sync();
      const [login] = await rig.phone.logs();
      assertHas(login, { status: 'approved', method: 'offline' });
    });

    it("admits from the previous window, of the group's length", async rig => {
      const { phone } = rig;
      const windowSec = 300;
      await phone.patch(`/v1/groups/${phone.groupId}`, {
        offlineWindowSec: windowSec,
      });
      await rig.sync();
      setUpNetwork(rig);
      const prompt = await rig.prompt();
      // The window must not end between computing the response and checking it.
      await waitUntil(() =>
        assert.ok((Date.now() / 1000) % windowSec < windowSec - 15),
      );

      const time = Date.now() - windowSec * 1000;
      const response = await rig.responseTo(prompt, { windowSec, time });

      assert.match(prompt.output(), /window 300 s/);
      await assertTakes(prompt, response);
    });

    it('is rejected from two windows ago', async rig => {
      setUpNetwork(rig);
      const prompt = await rig.prompt();

      const time = Date.now() - 2 * 60_000;

      await assertRejects(prompt, await rig.responseTo(prompt, { time }));
    });

    it('is rejected for another server of the group', async rig => {
      const { serverId } = await rig.phone.enrollGate();
      setUpNetwork(rig);
      const prompt = await rig.prompt();

      await assertRejects(prompt, await rig.responseTo(prompt, { serverId }));
    });

    it('is rejected from a revoked phone', async rig => {
      const lostPhone = await rig.service.signIn(rig.phone);
      await rig.sync();
      await rig.phone.revoke(lostPhone);
      await rig.sync();
      setUpNetwork(rig);
      const prompt = await rig.prompt();

      const response = await rig.responseTo(prompt, { from: lostPhone });

      await assertRejects(prompt, response);
    });

    it('is rejected on reuse', async rig => {
      setUpNetwork(rig);
      const prompt = await rig.prompt();
      const response = await rig.responseTo(prompt);
      await assertTakes(prompt, response);

      await assertRejects(await rig.prompt(), response);
    });

    it('is rejected after three wrong ones in that login', async rig => {
      setUpNetwork(rig);
      const prompt = await rig.prompt();
      for (const triesLeft of [2, 1, 0]) {
        const message = RegExp(`tries left: ${triesLeft}`);
        await assertRejects(prompt, WRONG_RESPONSE, message);
      }

      const response = await rig.responseTo(prompt);

      await assertRejects(prompt, response, /no tries are left/);
    });
  });
}

describeGate('a phone revoked while a login waits', {}, it => {
  it('has its response rejected by the service', async rig => {
    const lostPhone = await rig.service.signIn(rig.phone);
    const prompt = await rig.prompt();
    await prompt.reference();

    await rig.phone.revoke(lostPhone);

    const response = await rig.responseTo(prompt, { from: lostPhone });
    await assertRejects(prompt, response);
  });
});

describeGate("a Unix user's budget of wrong responses", {}, it => {
  it('lasts across logins', async rig => {
    await typeWrongResponses(rig, WRONG_RESPONSE_BUDGET);

    const prompt = await rig.prompt();

    await assertRejects(prompt, await rig.responseTo(prompt), BUDGET_EXHAUSTED);
  });

  it('is not charged for correct responses', async rig => {
    await typeWrongResponses(rig, WRONG_RESPONSE_BUDGET - 1);

    await assertResponseAdmits(rig);
    await assertResponseAdmits(rig);
  });

  it('regains one try an hour', async rig => {
    await typeWrongResponses(rig, WRONG_RESPONSE_BUDGET);
    await rig.host.sh(
      `refilled_at=$(awk '$1 == "tries" { print $3 }' "$1")
       sed -i "s/ $refilled_at / $((refilled_at - 3600)) /" "$1"`,
      '/var/lib/shellnod/ledger',
    );

    const prompt = await rig.prompt();

    await assertRejects(prompt, WRONG_RESPONSE);
    await assertRejects(prompt, WRONG_RESPONSE, BUDGET_EXHAUSTED);
  });

  it('does not limit another user', async rig => {
    await rig.host.addUser('other');
    await typeWrongResponses(rig, WRONG_RESPONSE_BUDGET);

    await assertResponseAdmits(rig, { user: 'other' });
  });

  it('does not limit emergency keys', async rig => {
    const key = await rig.emergencyKey();
    await typeWrongResponses(rig, WRONG_RESPONSE_BUDGET);

    await assertTakes(await rig.prompt(), key);
  });
});
