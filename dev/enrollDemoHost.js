/** `node dev/enrollDemoHost.js CODE` enrolls the running demo's sshd with CODE. */
import { inDevFolder, readJson } from './demo/folder.js';
import { buildGate } from './gateBuild.js';
import { startGateCommand } from './sshd.js';

const enrollmentCode = process.argv.slice(2).join(' ');
const { apiUrl, caFile } = await readJson('demo.json');
if (!enrollmentCode || !apiUrl) {
  console.error(
    'Usage, while `npm run dev` is running: node dev/enrollDemoHost.js CODE',
  );
  process.exit(2);
}

const { code, stdout, stderr } = await startGateCommand(
  await buildGate(),
  inDevFolder('host', 'gate'),
  ['enroll', apiUrl, '--ca-file', caFile],
  { input: `${enrollmentCode}\n` },
).exit;
// The remaining lines explain how to configure sshd, which the demo has done.
console.log(code === 0 ? stdout.split('\n')[0] : stderr.trim());
process.exitCode = code;
