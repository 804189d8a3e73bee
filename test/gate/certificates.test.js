import { certify } from '../support/sshKeys.js';
import {
  assertRestricted,
  assertUnrestricted,
  JOB,
} from './support/restrictions.js';
import { describeGate } from './support/suite.js';

const FORCED = [`force-command=${JOB}`, 'source-address=127.0.0.1'];

async function certifiedKey(
  { sshKey },
  { type, principals = 'admin', options = [] } = {},
) {
  const authority = await sshKey('authority');
  const key = await sshKey(principals, type);
  await certify(key.file, authority.file, { principals, options });
  return { ...key, authority };
}

const trust = ({ host }, { authority }, more = '') =>
  host.configure({
    settings: `TrustedUserCAKeys ${authority.file}.pub\n${more}`,
  });

describeGate('a certificate', {}, it => {
  for (const type of ['ed25519', 'ecdsa', 'rsa']) {
    it(`of an ${type} key keeps its force-command`, async rig => {
      const key = await certifiedKey(rig, { type, options: FORCED });
      await trust(rig, key);

      await assertRestricted(rig, key);
    });
  }

  it('with no force-command runs what the client asks', async rig => {
    const key = await certifiedKey(rig);
    await trust(rig, key);
    await rig.host.authorize('admin');

    await assertUnrestricted(rig, key);
  });

  it('keeps its force-command under an authority in authorized_keys', async rig => {
    const key = await certifiedKey(rig, { options: FORCED });
    await rig.host.authorize('admin', `cert-authority ${key.authority.line}`);

    await assertRestricted(rig, key);
  });

  it("gets the command= of its authority's line for its principal", async rig => {
    const person = await certifiedKey(rig, { principals: 'people' });
    const job = await certifiedKey(rig, { principals: 'jobs' });
    await rig.host.authorize(
      'admin',
      `cert-authority,principals="people" ${job.authority.line}`,
      `cert-authority,principals="jobs",command="${JOB}" ${job.authority.line}`,
    );

    await assertRestricted(rig, job);
    await assertUnrestricted(rig, person);
  });

  it('gets the command= of its line in a principals file', async rig => {
    const person = await certifiedKey(rig, { principals: 'people' });
    const job = await certifiedKey(rig, { principals: 'jobs' });
    const principals = `people\nrestrict,command="${JOB}" jobs # nightly\n`;
    await rig.host.write('/etc/ssh/principals/admin', principals);
    await trust(rig, job, 'AuthorizedPrincipalsFile /etc/ssh/principals/%u');
    await rig.host.authorize('admin');

    await assertRestricted(rig, job);
    await assertUnrestricted(rig, person);
  });
});
