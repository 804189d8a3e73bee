import assert from 'node:assert/strict';
import { INSTALLED_GATE } from '../support/hostSshd.js';
import {
  answerTo,
  assertAdmitted,
  assertHas,
  assertRefused,
  PROOF,
} from './support/outcomes.js';
import { GATE_CONF } from './support/rig.js';
import { describeGate } from './support/suite.js';

const RUN_GATE = `env SSH_ORIGINAL_COMMAND='${PROOF}' ${INSTALLED_GATE}`;

const ROOT_ONLY_ARGUMENTS = [
  'enroll https://127.0.0.1',
  'test',
  'check',
  'sync',
  'guard-connection admin',
  'pam',
  '--dir /home/admin',
];

// A process that loads this file finds no algorithms.
const BROKEN_OPENSSL_CONF = `openssl_conf = init
[init]
alg_section = algorithms
[algorithms]
default_properties = provider=missing
`;

/** Runs a command as a user who already has a shell on the host. */
const runAsUser = ({ host }, command, options) =>
  host.ssh({ target: 'plain', command, ...options });

describeGate("the gate's privileges", {}, it => {
  it('keep every secret file from the user', async rig => {
    await assertAdmitted(await rig.approve(rig.login()));

    const { stdout } = await runAsUser(
      rig,
      'find /etc/shellnod /var/lib/shellnod{,/state,/ledger} -readable | sort',
    ).exit;

    assert.deepEqual(stdout.trim().split('\n'), [
      '/etc/shellnod',
      '/etc/shellnod/ca.pem',
      '/etc/shellnod/sshd.conf',
    ]);
  });

  it('keep the user from signalling or reading its processes', async rig => {
    await rig.login().reference();

    const { stderr } = await runAsUser(
      rig,
      'for pid in $(pgrep -x shellnod-gate); do kill -0 $pid; cat /proc/$pid/mem; done',
    ).exit;

    assert.equal(stderr.match(/kill: .*not permitted/g).length, 2);
    assert.equal(stderr.match(/mem: Permission denied/g).length, 2);
  });

  for (const user of ['admin', 'root']) {
    it(`leave the network to the sshd account when ${user} logs in`, async rig => {
      const { host, service } = rig;
      await host.authorize(user, host.publicKey);
      await rig.login({ user }).reference();

      const sockets = await host.sh(`ss -Htnp dport = :${service.port}`);
      const pids = sockets.match(/(?<=pid=)\d+/g);
      const ids = await host.sh(`ps -o ruser=,euser=,suser=,supgid= ${pids}`);

      assert.match(ids, /^sshd +sshd +sshd +-\n$/);
    });
  }

  it('are refused to a user who passes any argument', async rig => {
    for (const args of ROOT_ONLY_ARGUMENTS) {
      await assertRefused(runAsUser(rig, `${RUN_GATE} ${args}`), /root only/);
    }
  });

  it('are required, so a gate that is not setuid refuses', async rig => {
    await rig.phone.setMode('disabled');
    await rig.host.sh(`chmod 755 ${INSTALLED_GATE}`);

    await assertRefused(rig.login(), /not installed setuid root/);
  });

  it('do not trust a state directory that others can write', async rig => {
    await rig.phone.setMode('disabled');
    await rig.host.sh('chmod 777 /var/lib/shellnod');

    await assertRefused(rig.login(), /must belong to root/);
  });
});

// glibc and OpenSSL ignore some variables in a setuid process, but not in root's.
for (const user of ['admin', 'root']) {
  const setEnvironment = async ({ host }, variables) => {
    await host.authorize(user, host.publicKey);
    await host.configure({ settings: `SetEnv ${variables.join(' ')}` });
  };

  describeGate(`the environment of ${user}`, {}, it => {
    it('selects no proxy', async rig => {
      const names = ['https_proxy', 'HTTPS_PROXY', 'http_proxy', 'ALL_PROXY'];
      await setEnvironment(
        rig,
        names.map(name => `${name}=http://127.0.0.1:1`),
      );

      await assertAdmitted(await rig.approve(rig.login({ user })));
    });

    it('adds no trusted CA', async rig => {
      await rig.host.sh(
        `sed -i /ca_file/d ${GATE_CONF}
         install -D -m 644 /etc/shellnod/ca.pem /run/certs/ca.pem
         openssl rehash /run/certs`,
      );
      await setEnvironment(rig, [
        'SSL_CERT_FILE=/run/certs/ca.pem',
        'SSL_CERT_DIR=/run/certs',
      ]);

      await assertRefused(rig.login({ user }), /is not trusted/);
    });

    it('does not configure OpenSSL', async rig => {
      await rig.host.write('/run/openssl.cnf', BROKEN_OPENSSL_CONF);
      await setEnvironment(rig, ['OPENSSL_CONF=/run/openssl.cnf']);

      const command = `openssl rand 1 || ${PROOF}`;

      await assertAdmitted(await rig.approve(rig.login({ user, command })));
    });

    it('breaks nothing with its locale and time zone', async rig => {
      await setEnvironment(rig, ['LC_ALL=tr_TR.ISO-8859-9', 'TZ=XYZ+23']);

      await assertAdmitted(await rig.approve(rig.login({ user })));
    });
  });
}

describeGate('a user who starts the gate', {}, it => {
  it('earns nothing from the SSH_CONNECTION of a trusted login', async rig => {
    await rig.phone.setMode('permissive');
    await rig.host.sh('ip address add 192.0.2.7 dev lo');
    const trusted = await rig.approve(
      rig.login({
        flags: ['-b', '192.0.2.7'],
        command: 'echo $SSH_CONNECTION; cat',
      }),
    );
    const [forged] = await trusted.waitFor(/192\.0\.2\.7 \d+ \S+ 22/);

    const ssh = runAsUser(rig, `SSH_CONNECTION='${forged}' ${RUN_GATE}`);

    assertHas(await rig.requestOf(ssh), { sourceIp: '127.0.0.1' });
  });

  it('cannot pose as another user', async rig => {
    const ssh = runAsUser(rig, `USER=root LOGNAME=root ${RUN_GATE}`);

    assertHas(await rig.requestOf(ssh), { unixUser: 'admin' });
  });

  it('outside SSH is refused, even below a process named sshd', async rig => {
    await rig.phone.setMode('disabled');
    await rig.host.sh('cp /bin/dash /home/admin/sshd');

    const gate = rig.host.start([
      ...['runuser', '-u', 'admin', '--'],
      ...['/home/admin/sshd', '-c', `${RUN_GATE}; exit $?`],
    ]);

    await assertRefused(gate, /not an SSH login/);
  });

  it('with closed standard descriptors still needs approval', async rig => {
    const ssh = runAsUser(
      rig,
      `SSH_ORIGINAL_COMMAND='touch ran' ${INSTALLED_GATE} <&- >&- 2>&-`,
    );

    await rig.deny(ssh);

    assert.equal((await ssh.exit).code, 1);
    assert.equal(await rig.host.sh('ls /home/admin'), '');
  });

  it('with low soft limits still reaches the service', async rig => {
    const limits = 'prlimit --nofile=6: --nproc=1: --fsize=0:';

    const ssh = runAsUser(rig, `${limits} ${RUN_GATE}`);

    await assertRefused(await rig.deny(ssh), /denied/);
  });

  it('with too few descriptors is refused', async rig => {
    rig.network.cut();

    const logins = [5, 6, 7, 8, 9, 10].map(limit =>
      runAsUser(rig, `prlimit --nofile=${limit} ${RUN_GATE}`),
    );

    await Promise.all(logins.map(ssh => assertRefused(ssh, /^Shellnod: /)));
  });

  it('with a file size limit of 0 cannot use a key twice', async rig => {
    const key = await rig.emergencyKey();
    rig.network.cut();
    const command = `prlimit --fsize=0 ${RUN_GATE}`;

    const answers = [
      await answerTo(await rig.prompt({ target: 'plain', command }), key),
      await answerTo(await rig.prompt(), key),
    ];

    // Which login is admitted depends on whether root has CAP_SYS_RESOURCE.
    assert.equal(answers.filter(answer => answer === 'approved.').length, 1);
  });
});
