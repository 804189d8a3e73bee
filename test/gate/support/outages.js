import { join } from 'node:path';
import { makeCertificates } from '../../../dev/certificates.js';
import { GATE_CONF } from './rig.js';

const WEB_PAGE = '<!doctype html>\n<h1>Please sign in</h1>\n';

export const formatReply = (...lines) =>
  ['shellnod=1', ...lines, 'end=1', ''].join('\n');

export const APPROVAL = formatReply('result=ok', 'status=approved');

const replyWith = reply => rig => rig.network.impersonate(() => reply);
const runScript = script => rig => rig.host.sh(script);

/** `start(rig)` begins an outage, and `cause` matches the gate's message. */
export const OUTAGES = {
  'a refused connection': {
    start: rig => rig.network.cut(),
    cause: /Connection refused/,
  },
  'a listener that never answers': {
    start: rig => rig.network.goSilent(),
    cause: /no answer in time/,
  },
  'status 502, even with an approval as its body': {
    start: replyWith({ status: 502, body: APPROVAL }),
    cause: /unreachable.*502/,
  },
  'status 200 with a web page': {
    start: replyWith({ body: WEB_PAGE }),
    cause: /is not Shellnod/,
  },
  'an approval with a malformed line': {
    start: replyWith({ body: APPROVAL.replace('end=', 'garbage\nend=') }),
    cause: /is not Shellnod/,
  },
  'a truncated approval': {
    start: replyWith({
      headers: { 'content-length': APPROVAL.length, connection: 'close' },
      body: APPROVAL.replace('end=1\n', ''),
    }),
    cause: /is not Shellnod/,
  },
  'an unknown status': {
    start: replyWith({ body: formatReply('result=ok', 'status=Approved') }),
    cause: /an answer that the gate cannot use/,
  },
  'an approval with a malformed state': {
    start: replyWith({
      body: APPROVAL.replace(
        'end=',
        'revision=1\nmode=disabled\ndevice=x\nend=',
      ),
    }),
    cause: /secret is malformed/,
  },
  'an error that also says approved': {
    start: replyWith({
      body: formatReply('result=error', 'status=approved', 'message=Too busy.'),
    }),
    cause: /Too busy/,
  },
  'an approval under an untrusted certificate': {
    start: async ({ host, network }) =>
      network.impersonate(
        () => ({ body: APPROVAL }),
        await makeCertificates(join(host.dir, 'untrusted')),
      ),
    cause: /certificate of 127\.0\.0\.1 is not trusted/,
  },
  'a certificate for another host name': {
    start: runScript(`sed -i s/127.0.0.1/test-host/ ${GATE_CONF}`),
    cause: /not trusted: hostname mismatch/,
  },
  'a missing gate.conf': {
    start: runScript(`rm ${GATE_CONF}`),
    cause: /cannot read \/etc\/shellnod\/gate\.conf/,
  },
  'a world-writable gate.conf': {
    start: runScript(`chmod 666 ${GATE_CONF}`),
    cause: /gate\.conf must belong to root/,
  },
};

/** Maps a test name's suffix to the function that sets the network up for it. */
export const CONNECTIVITY = {
  online: () => {},
  offline: rig => rig.network.cut(),
};

/** The state file's mtime is the time of the service's last answer. */
export const backdateLastSync = (host, hourCount) =>
  host.sh('touch -d "$1 hours ago" /var/lib/shellnod/state', `${hourCount}`);
