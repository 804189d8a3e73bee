import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { outputOf } from '../../dev/program.js';
import { describeGate } from './support/suite.js';

const FOLDER = '/home/admin/{{ inventory_hostname }}';
const FILE = `${FOLDER}/app.conf`;

const TASKS = [
  { ping: {} },
  { file: { path: FOLDER, state: 'directory' } },
  { copy: { dest: FILE, content: 'port=80\n' } },
  { lineinfile: { path: FILE, line: 'debug=no' } },
  { replace: { path: FILE, regexp: '80', replace: '443' } },
  { stat: { path: FILE } },
  { command: `cp ${FILE} ${FILE}.old` },
  { shell: `id -un >>${FILE}` },
  { fetch: { src: FILE, dest: 'fetched/' } },
  { file: { path: `${FILE}.old`, state: 'absent' } },
];

const tools = ['ansible-playbook', 'mosh', 'script'];

describeGate('a program that drives ssh', { tools }, it => {
  it('Ansible asks once for a play of ten tasks', async rig => {
    const { host, phone } = rig;
    const play = [{ hosts: 'all', gather_facts: false, tasks: TASKS }];
    await writeFile(join(host.dir, 'play.json'), JSON.stringify(play));
    const ansible = host.startClient(
      ['ansible-playbook', '-i', 'plain,guarded', 'play.json'],
      {
        env: {
          ANSIBLE_SSH_COMMON_ARGS: `-F ${host.sshConfig}`,
          ANSIBLE_PYTHON_INTERPRETER: '/usr/bin/python3',
        },
      },
    );

    const recap = await outputOf(await rig.approve(ansible));

    for (const target of ['plain', 'guarded']) {
      assert.match(recap, new RegExp(`^${target} +: ok=10 +changed=8 `, 'm'));
      const written = await host.sh(`cat /home/admin/${target}/app.conf`);
      assert.equal(written, 'port=443\ndebug=no\nadmin\n');
    }
    await rig.sync();
    const logins = await phone.logs();
    assert.equal(logins.length, 1);
    assert.ok(logins[0].sessions > TASKS.length);
  });

  it('mosh runs its command after approval', async rig => {
    const { host } = rig;
    const mosh = target =>
      host.startClient(
        [
          ...['script', '/dev/null', '-qec'],
          `stty rows 24 cols 80; mosh --ssh='ssh -F ssh_config' ${target} -- sh -c 'echo mosh-of-$USER; read line'`,
        ],
        { env: { TERM: 'xterm' } },
      );

    for (const client of [mosh('plain'), await rig.approve(mosh('guarded'))]) {
      await client.waitFor('mosh-of-admin');
      client.type('\r');
      assert.equal((await client.exit).code, 0);
    }
  });
});
