/** The demo's server: an sshd on loopback, behind the real gate. */
import { rm } from 'node:fs/promises';
import os from 'node:os';
import { buildGate } from '../gateBuild.js';
import { startDemoSshd } from '../sshd.js';
import { findTool } from '../tools.js';
import { createClient } from './client.js';
import { inDevFolder, readJson, writeJson } from './folder.js';

const SAVED = 'host.json';
const NAME = 'demo';
const TOOLS = ['c++', 'ssh', 'ssh-keygen', 'sshd'];

/** Rejects with the reason why this machine can't run it. */
export async function startHost() {
  if (os.type() !== 'Linux') {
    throw new Error('The gate runs only on Linux.');
  }
  const missing = TOOLS.filter(tool => !findTool(tool));
  if (missing.length > 0) {
    throw new Error(`Not installed: ${missing.join(', ')}.`);
  }
  const gateProgram = await buildGate().catch(({ message }) => {
    throw new Error(
      `The gate did not compile. It needs OpenSSL 3's headers.\n${message}`,
    );
  });
  // The database or the service's port may have changed, so each run enrolls anew.
  await rm(inDevFolder('host', 'gate'), { recursive: true, force: true });
  return startDemoSshd({
    dir: inDevFolder('host'),
    sshConfig: inDevFolder('ssh_config'),
    gateProgram,
  });
}

/** Enrolls the host in the place of the one from the run before. */
export async function enrollHost(host, demo) {
  const { apiUrl, caFile, groupId, password } = demo;
  const client = createClient(demo);
  const listServers = async () => (await client.get('/v1/servers')).servers;

  const { serverId } = await readJson(SAVED);
  const before = await listServers();
  for (const server of before) {
    if (
      server.id === serverId ||
      (server.name === NAME && server.groupId === groupId)
    ) {
      await client.post(`/v1/servers/${server.id}/remove`, { password });
    }
  }

  const { code } = await client.post(`/v1/groups/${groupId}/enrollment-codes`, {
    password,
  });
  await host.enroll({ url: apiUrl, caFile, code });
  const isNew = ({ id }) => !before.some(server => server.id === id);
  const { id } = (await listServers()).find(isNew);
  await client.patch(`/v1/servers/${id}`, { name: NAME });
  await writeJson(SAVED, { serverId: id });
}
