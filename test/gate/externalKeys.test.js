import { certify } from '../support/sshKeys.js';
import { assertHas, assertRefused, assertTakes } from './support/outcomes.js';
import {
  assertNotLifted,
  assertRestricted,
  assertUnrestricted,
  JOB,
} from './support/restrictions.js';
import { openSharedConnection } from './support/sharedConnection.js';
import { describeGate } from './support/suite.js';

const STATEMENT = 'external_keys_unrestricted = yes';

const SOURCES = {
  AuthorizedKeysCommand: (rig, key) => `/usr/bin/cat ${key.file}.pub /dev/null`,

  async AuthorizedPrincipalsCommand({ sshKey }, key) {
    const { file } = await sshKey('authority');
    await certify(key.file, file, { principals: 'people', options: [] });
    return `/usr/bin/echo people\nTrustedUserCAKeys ${file}.pub`;
  },
};

async function externalKey(rig, source = 'AuthorizedKeysCommand') {
  const key = await rig.sshKey('external');
  const value = await SOURCES[source](rig, key);
  await rig.host.configure({
    settings: `${source}User nobody\n${source} ${value}`,
  });
  return key;
}

describeGate('a key whose options the gate cannot learn', {}, it => {
  for (const source of Object.keys(SOURCES)) {
    it(`from ${source} is refused until root states that it has none`, async rig => {
      const key = await externalKey(rig, source);

      await assertRefused(rig.login({ flags: key.flags }), RegExp(STATEMENT));
      const refused = { status: 'expired', endReason: 'refused' };
      assertHas((await rig.phone.logs())[0], refused);
      await assertRefused(rig.verb('check'), RegExp(`${source}.*${STATEMENT}`));

      await rig.addSetting(STATEMENT);
      await assertUnrestricted(rig, key);
    });
  }

  it('can still type an emergency key after a mistake elsewhere in gate.conf', async rig => {
    const { flags } = await externalKey(rig);
    await rig.addSetting(STATEMENT);
    const emergencyKey = await rig.emergencyKey();

    await rig.addSetting('nonsense');

    await assertTakes(await rig.prompt({ flags }), emergencyKey);
  });

  it('is refused while gate.conf both states and denies that it has none', async rig => {
    const { flags } = await externalKey(rig);

    await rig.addSetting(`${STATEMENT}\nexternal_keys_unrestricted = no`);

    await assertRefused(rig.login({ flags }), RegExp(STATEMENT));
  });

  it('leaves the keys in files as they were', async rig => {
    await externalKey(rig);
    await assertUnrestricted(rig);

    await rig.addSetting(STATEMENT);
    await rig.host.authorize('admin', `command="${JOB}" ${rig.host.publicKey}`);
    await assertRestricted(rig, {});
  });

  it('is not what a restricted key becomes when its line expires', async rig => {
    const { host, phone } = rig;
    await externalKey(rig);
    await rig.addSetting(STATEMENT);
    await phone.setMode('disabled');
    const line = `command="${JOB}" ${host.publicKey}`;
    await host.authorize('admin', line);
    const { flags } = await openSharedConnection(host);

    await host.authorize('admin', `expiry-time="20200101",${line}`);

    await assertNotLifted(rig.login({ flags }));
  });
});
