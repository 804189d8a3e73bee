import { SERVER_SILENT_AFTER_SEC } from '../../common/limits.js';

const GUARD_FLAGS = {
  off: {
    label: 'Not guarding',
    icon: 'shield-off-outline',
    tone: 'danger',
    advice: 'sshd does not hand logins to the gate, so nobody is asked.',
  },
  pamMissing: {
    label: 'PAM line missing',
    icon: 'shield-off-outline',
    tone: 'danger',
    advice:
      'Connection-guarded accounts get in without approval. Put the gate’s line back in /etc/pam.d/sshd.',
  },
  gaps: {
    label: 'Has gaps',
    icon: 'shield-alert-outline',
    tone: 'warning',
    advice: 'The gate is in place, but its check found something to mend.',
  },
};

const SILENT = {
  label: 'Gone silent',
  icon: 'lan-disconnect',
  tone: 'warning',
  advice:
    'Its gate has stopped reporting. The server may be off, or cut off from the service, in which case a login needs an offline code or an emergency key.',
};

/** What is wrong with a server, as of the time when it was read. */
export function flagsOf({ guard, lastContactAt }, readAtMs) {
  const quietSec = (readAtMs - Date.parse(lastContactAt)) / 1000;
  const isSilent = quietSec > SERVER_SILENT_AFTER_SEC;
  return [GUARD_FLAGS[guard], isSilent && SILENT].filter(Boolean);
}
