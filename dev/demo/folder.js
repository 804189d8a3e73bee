/** .dev/, the only folder that `npm run dev` writes to. */
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

export const inDevFolder = (...names) => resolve('.dev', ...names);

export const makeDevFolder = () => mkdir(inDevFolder(), { recursive: true });

/** A missing or damaged file reads as empty. */
export const readJson = name =>
  readFile(inDevFolder(name), 'utf8')
    .then(JSON.parse)
    .catch(() => ({}));

/** Scripts wait for these files, so each appears whole or not at all. */
export async function writeJson(name, value) {
  const unfinished = inDevFolder(`${name}.unfinished`);
  const text = `${JSON.stringify(value, null, 2)}\n`;
  await writeFile(unfinished, text, { mode: 0o600 });
  await rename(unfinished, inDevFolder(name));
}
