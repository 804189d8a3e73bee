/** One run at a time owns .dev/, and what says "ready" lasts only as long. */
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { inDevFolder, makeDevFolder, readJson, writeJson } from './folder.js';

const CLAIM = 'running.json';
const READY_FILES = ['demo.json', 'ssh_config'];

const removeReadyFiles = () =>
  READY_FILES.forEach(name => rmSync(inDevFolder(name), { force: true }));

// The owner answers with its folder. A pid could outlive it, or be used again.
async function isHeld({ port }) {
  const socket = connect(port, '127.0.0.1').setEncoding('utf8');
  const signal = AbortSignal.timeout(2000);
  const [answer] = await once(socket, 'data', { signal }).catch(() => []);
  socket.destroy();
  return answer === inDevFolder();
}

export async function claimDevFolder() {
  const earlier = await readJson(CLAIM);
  if (earlier.port && (await isHeld(earlier))) {
    throw new Error(
      `It already runs in this folder, as process ${earlier.pid}.`,
    );
  }
  removeReadyFiles();
  process.on('exit', removeReadyFiles);

  const owner = createServer(socket =>
    socket.on('error', () => {}).end(inDevFolder()),
  );
  await once(owner.listen(0, '127.0.0.1'), 'listening');
  await makeDevFolder();
  await writeJson(CLAIM, { pid: process.pid, port: owner.address().port });
}
