import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describeGate } from './support/suite.js';

const PAYLOAD_BYTES = 1024 * 1024;
const SFTP_SERVER = '/usr/lib/openssh/sftp-server';
const SFTP = 'echo put payload copy | sftp -F ssh_config -b - $1';

const UPLOADS = {
  'sftp to internal-sftp': [SFTP, 'sftp'],
  'sftp to sftp-server': [SFTP, 'sftp', SFTP_SERVER],
  'scp over sftp': ['scp -s -F ssh_config payload $1:copy', 'sftp'],
  'scp in its old protocol': ['scp -O -F ssh_config payload $1:copy', 'other'],
  rsync: ['rsync -I -e "ssh -F ssh_config" payload $1:copy', 'rsync'],
};

const compareScript = ({ host, compare }, script) =>
  compare(target => host.startClient(['sh', '-ec', script, 'sh', target]));

describeGate('a file transfer', { tools: ['rsync', 'git'] }, it => {
  for (const [name, [script, sessionType, sftp]] of Object.entries(UPLOADS)) {
    it(`by ${name} arrives whole, as a session of type ${sessionType}`, async rig => {
      const { host, phone } = rig;
      await host.configure({ sftp });
      for (const target of ['plain', 'guarded']) {
        await writeFile(join(host.dir, target), randomBytes(PAYLOAD_BYTES));
      }

      const { code } = await compareScript(rig, `cp $1 payload; ${script}`);

      assert.equal(code, 0);
      await host.sh('cmp "$1/guarded" /home/admin/copy', host.dir);
      const types = (await phone.logs()).map(login => login.sessionType);
      assert.deepEqual(types, [sessionType]);
    });
  }

  for (const server of ['internal-sftp', SFTP_SERVER]) {
    it(`keeps the flags of ${server}`, async rig => {
      await rig.host.configure({ sftp: `${server} -R -d /var/tmp` });

      const { stdout, stderr } = await compareScript(
        rig,
        `printf 'pwd\nmkdir new\n' | sftp -F ssh_config -b - $1`,
      );

      assert.match(stdout, /working directory: \/var\/tmp/);
      assert.match(stderr, /Permission denied/);
    });
  }

  it('by git pushes and clones', async rig => {
    await rig.host.sh(
      'runuser -u admin -- git init -q --bare /home/admin/repo',
    );
    const git = `git -c core.sshCommand='ssh -F ${rig.host.sshConfig}' -c user.name=owner -c user.email=owner@example.com`;

    await compareScript(
      rig,
      `git init -q -b $1 $1; cd $1; ${git} commit -q --allow-empty -m First
       ${git} push -q $1:repo $1`,
    );
    const { stdout } = await compareScript(
      rig,
      `${git} clone -q -b $1 $1:repo $1-clone; git -C $1-clone log --format=%s`,
    );

    assert.equal(stdout, 'First\n');
  });
});
