import assert from 'node:assert/strict';
import { CONNECTIVITY } from './support/outages.js';
import {
  answerTo,
  assertAdmitted,
  assertHas,
  assertRejects,
  assertTakes,
} from './support/outcomes.js';
import { describeGate } from './support/suite.js';

for (const [connectivity, setUpNetwork] of Object.entries(CONNECTIVITY)) {
  describeGate(`a key typed at a gate that is ${connectivity}`, {}, it => {
    it('admits once', async rig => {
      const key = await rig.emergencyKey();
      setUpNetwork(rig);

      await assertTakes(await rig.prompt(), key);

      await assertRejects(await rig.prompt(), key);
    });

    it('is logged, and spent in the app', async rig => {
      const key = await rig.emergencyKey();
      setUpNetwork(rig);
      await assertTakes(await rig.prompt(), key);

      await rig.network.connect();
      await rig.sync();

      assert.equal(await rig.stateOfKey(key), 'used');
      const [login] = await rig.phone.logs();
      assertHas(login, { status: 'approved', method: 'emergency' });
    });

    it('in two terminals at once admits one', async rig => {
      const key = await rig.emergencyKey();
      setUpNetwork(rig);
      const prompts = await Promise.all([rig.prompt(), rig.prompt()]);

      const answers = await Promise.all(
        prompts.map(prompt => answerTo(prompt, key)),
      );

      assert.deepEqual(answers.toSorted(), [
        'approved.',
        'that emergency key is wrong or already used.',
      ]);
      await assertAdmitted(prompts[answers.indexOf('approved.')]);
    });

    it('admits after more wrong keys than a response has tries', async rig => {
      const key = await rig.emergencyKey();
      setUpNetwork(rig);
      const prompt = await rig.prompt();
      for (const character of 'ABCD') {
        await assertRejects(prompt, character.repeat(10));
      }

      await assertTakes(prompt, key);
    });

    it('is rejected from a replaced set', async rig => {
      const replacedSet = await rig.phone.makeKeys();
      await rig.sync();
      await rig.phone.makeKeys();
      await rig.sync();
      setUpNetwork(rig);

      await assertRejects(await rig.prompt(), replacedSet.keys[0]);
    });
  });
}

describeGate('a key that changes while a login waits', {}, it => {
  it('admits if its set is new', async rig => {
    const prompt = await rig.prompt();
    await prompt.reference();

    const { keys } = await rig.phone.makeKeys();

    await assertTakes(prompt, keys[0]);
  });

  it('is rejected if another server has spent it', async rig => {
    const { setId, keys } = await rig.phone.makeKeys();
    const otherGate = await rig.phone.enrollGate();
    const proof = await otherGate.prove(keys[0], setId);
    const prompt = await rig.prompt();
    await prompt.reference();

    await otherGate.code((await otherGate.login()).id, { proof });

    await assertRejects(prompt, keys[0]);
  });
});
