import assert from 'node:assert/strict';
import {
  assertAdmitted,
  assertRejects,
  assertTakes,
  PROOF,
} from './support/outcomes.js';
import { describeGate } from './support/suite.js';

const MALFORMED_CODES = [
  'hunter2',
  'correct horse battery',
  'Sword_fish',
  '7654321',
  '987654321',
];

const KEY_SPELLINGS = {
  'in lower case with spaces': key =>
    ` ${key.toLowerCase().replace('-', ' ')} `,
  'with O for 0 and l for 1': key => key.replace(/0/g, 'O').replace(/1/g, 'l'),
  'with an en dash': key => key.replace('-', '\u2013'),
};

describeGate('the prompt', {}, it => {
  it('echoes nothing', async rig => {
    const key = await rig.emergencyKey();
    const prompt = await rig.prompt();

    await assertRejects(prompt, 'hunter2', /not a password/);
    await assertTakes(prompt, key);

    assert.doesNotMatch(prompt.output(), RegExp(`hunter2|${key}`));
  });

  it('sends a well-formed response and nothing else', async rig => {
    const getTraffic = await rig.network.record();
    const prompt = await rig.prompt();
    await prompt.reference();

    for (const typed of MALFORMED_CODES) {
      await assertRejects(prompt, typed, /not a password/);
    }
    await assertRejects(prompt, '1234 5678');

    assert.equal(getTraffic().match(/^\/gate\/v1\/code$/gm).length, 1);
    assert.match(getTraffic(), /^response=12345678$/m);
    assert.doesNotMatch(getTraffic(), /hunter|battery|sw.rd/i);
  });

  it('sends nothing for a password that is spelled like a key', async rig => {
    await rig.emergencyKey();
    const getTraffic = await rig.network.record();

    await assertRejects(await rig.prompt(), 'Strawberry');

    assert.doesNotMatch(getTraffic(), /strawberry|proof=/i);
  });

  it("sends a key's proof, and never the key", async rig => {
    const key = await rig.emergencyKey();
    const getTraffic = await rig.network.record();
    const prompt = await rig.prompt();
    await prompt.reference();

    await assertTakes(prompt, key);

    assert.match(getTraffic(), /^proof=[\da-f]{64}$/m);
    assert.doesNotMatch(getTraffic(), RegExp(key.replace('-', '.?'), 'i'));
  });

  for (const [spelling, respell] of Object.entries(KEY_SPELLINGS)) {
    it(`accepts a key ${spelling}`, async rig => {
      const key = await rig.emergencyKey();

      await assertTakes(await rig.prompt(), respell(key));
    });
  }

  it('discards a partly typed key when the phone approves', async rig => {
    const command = 'echo started; read line; echo "read <$line>"';
    const prompt = await rig.prompt({ command });
    prompt.type('x\rABCDE');
    await prompt.waitFor('not a password');

    await rig.approve(prompt);
    await prompt.waitFor('started');
    prompt.type('ls\r');

    assert.match((await prompt.exit).stdout, /read <ls>/);
  });
});

describeGate('input piped to a terminal', {}, it => {
  it('reaches the shell after the phone approves', async rig => {
    const ssh = rig.host.ssh({ terminal: true, input: `${PROOF}\nexit\n` });
    await ssh.waitFor('input is already waiting');

    await assertAdmitted(await rig.approve(ssh));
  });

  it('is kept when it has no line end', async rig => {
    const command = 'read line; echo "read <$line>"';
    const ssh = rig.host.ssh({ terminal: true, command });
    ssh.type('partial');
    await ssh.waitFor('input is already waiting');

    await rig.approve(ssh);
    ssh.type('\r');

    assert.match((await ssh.exit).stdout, /read <partial>/);
  });

  it('is not read as a code', async rig => {
    const key = await rig.emergencyKey();
    rig.network.cut();

    const { code } = await rig.login({ terminal: true, input: `${key}\n` })
      .exit;

    assert.equal(code, 1);
    await assertTakes(await rig.prompt(), key);
  });
});
