/** Well-formed inputs for each harness, from which the fuzzer sets out. */
import { join } from 'node:path';
import { ensureKey } from '../../dev/openssh.js';
import { certify } from '../support/sshKeys.js';

const HEX = '0123456789abcdef'.repeat(4);
const ID = '00112233-4455-4677-8899-aabbccddeeff';
const reply = lines => `shellnod=1\n${lines.join('\n')}\nend=1\n`;

export const SEEDS = {
  replies: () => [
    reply(['result=ok', 'status=approved', `approver=${ID}`]),
    reply(['result=error', 'message=That code is wrong.']),
    reply(['result=released', `token=${HEX}`]),
    reply([
      ...['result=ok', 'revision=1', 'mode=disabled', 'window=60'],
      `device=${ID} ${HEX}`,
      `keys=${ID} ${HEX} ${HEX} ${HEX}`,
    ]),
  ],

  settings: () => [
    'url = https://example.com:8443/path\nca_file = /etc/shellnod/ca.pem\n',
    '\ufeffURL="[::1]" # note\r\nproxy = http://user:word@localhost:3128\r\n',
    `url=example.com\nunattended = backup SHA256:${'A'.repeat(43)}\n`,
    'url=example.com\nexternal_keys_unrestricted = yes\nsshd_config = /x\n',
  ],

  async keyOptions(dir) {
    const key = await ensureKey(join(dir, 'key'));
    return [
      key,
      `restrict,command="echo \\"a, b\\"",pty ${key}`,
      `from="192.0.2.0/24,!2001:db8::/32,*.7",expiry-time="20300101Z" ${key}`,
      `cert-authority,principals="a,b",no-user-rc,environment="A=1" ${key}`,
    ];
  },

  async certificates(dir) {
    const authority = join(dir, 'authority');
    await ensureKey(authority);
    const seeds = [];
    for (const type of ['ed25519', 'ecdsa', 'rsa']) {
      await ensureKey(join(dir, type), type);
      const line = await certify(join(dir, type), authority, {
        principals: 'admin,backup',
        options: ['force-command=backup', 'source-address=::1'],
      });
      const [name, blob] = line.split(' ');
      seeds.push(Buffer.from(blob, 'base64'), `publickey ${name} ${blob}\n`);
    }
    return seeds;
  },
};
