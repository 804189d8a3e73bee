import { outputOf } from '../../../dev/program.js';
import { INSTALLED_GATE } from '../../support/hostSshd.js';

export const PAM_LINE = `session requisite pam_exec.so quiet type=open_session ${INSTALLED_GATE} pam`;

export const addPamLine = (host, line = PAM_LINE) =>
  host.sh('sed -i "1i $1" /etc/pam.d/sshd', line);

export async function guardConnections({ host, verb }, ...users) {
  await addPamLine(host);
  await outputOf(verb('guard-connection', ...users));
  await host.reload();
}

/** Adds the account `jump`, and gives it the connection guard. */
export async function addBastionAccount(rig) {
  await rig.host.addUser('jump');
  await guardConnections(rig, 'jump');
}
