import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// An ordinary user's PATH often leaves out the folders that hold sshd.
const FOLDERS = [...process.env.PATH.split(delimiter), '/usr/sbin', '/sbin'];

/** The full path of the first of these programs that is installed, if any. */
export function findTool(...names) {
  return names
    .flatMap(name => FOLDERS.map(folder => join(folder, name)))
    .find(existsSync);
}
