/** Runs each step of a release build that needs no Apple or Android SDK. */
import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const OUT = join(ROOT, '.dev/phone-builds');
const REACT_NATIVE = join(ROOT, 'node_modules/react-native');
const PLATFORMS = ['android', 'ios'];

const HERMES_FOLDER = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
}[`${process.platform}-${process.arch}`];

const OUR_APP = /^(src\/|common\/|index\.js$|app\.json$)/;
const LIBRARY_OR_METRO = /^(node_modules\/|__prelude__$|require-)/;
const HOST_IN_URL = /\b(?:https?|wss?):\/\/([\w-]+(?:\.[\w-]+)+)/gi;
// Reserved for documentation, so hints may show it.
const EXAMPLE_HOST = /(^|\.)example\.com$/;

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

function run(program, args) {
  const { status, stdout, error } = spawnSync(program, args, {
    cwd: ROOT,
    env: { ...process.env, TMPDIR: join(OUT, 'tmp') },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
  if (status !== 0) {
    console.error(`${error ?? stdout}\nFAILED ${program} ${args.join(' ')}`);
    process.exit(1);
  }
  return stdout;
}

const runScript = (script, args) =>
  run(process.execPath, [join(REACT_NATIVE, script), ...args]);

function report(claim, exceptions = []) {
  console.log(`${exceptions.length === 0 ? 'ok    ' : 'FAILED'} ${claim}`);
  for (const exception of exceptions) {
    console.log(`         ${exception}`);
    process.exitCode = 1;
  }
}

function checkAutolinking() {
  const linked = JSON.parse(runScript('cli.js', ['config'])).dependencies;
  const native = Object.keys(
    readJson(join(ROOT, 'package.json')).dependencies,
  ).filter(name => existsSync(join(ROOT, 'node_modules', name, 'android')));
  report(
    `${native.length} native libraries autolink on both platforms`,
    native.filter(name =>
      PLATFORMS.some(platform => !linked[name]?.platforms[platform]),
    ),
  );
}

function checkCodegen(platform) {
  const folder = join(OUT, platform, 'codegen');
  runScript('scripts/generate-codegen-artifacts.js', [
    ...['--path', ROOT, '--targetPlatform', platform],
    ...['--outputPath', folder, '--forceOutputPath'],
  ]);
  const hasHeaders = readdirSync(folder, { recursive: true }).some(file =>
    file.endsWith('.h'),
  );
  report(
    `${platform}: codegen runs`,
    hasHeaders ? [] : ['It wrote no headers.'],
  );
}

function bundle(platform) {
  const file = join(OUT, platform, 'index.bundle');
  runScript('cli.js', [
    ...['bundle', '--entry-file', 'index.js', '--platform', platform],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', file, '--sourcemap-output', `${file}.map`],
    ...['--assets-dest', join(OUT, platform, 'assets')],
  ]);
  return file;
}

function checkContents(platform, bundleFile) {
  const { sources, sourcesContent } = readJson(`${bundleFile}.map`);
  const modules = sources
    .map((source, index) => ({
      path: relative(ROOT, resolve(ROOT, source)),
      code: sourcesContent[index],
    }))
    .filter(({ path }) => !LIBRARY_OR_METRO.test(path));

  report(
    `${platform}: the release bundle holds only the app and its libraries`,
    modules.map(({ path }) => path).filter(path => !OUR_APP.test(path)),
  );
  report(
    `${platform}: the app's ${modules.length} files name no host`,
    modules.flatMap(({ path, code }) =>
      [...code.matchAll(HOST_IN_URL)]
        .filter(([, host]) => !EXAMPLE_HOST.test(host))
        .map(([url]) => `${path}: ${url}`),
    ),
  );
}

function checkBytecode(platform, bundleFile) {
  if (!HERMES_FOLDER) {
    console.log(
      `skip   ${platform}: Hermes ships no compiler for this machine`,
    );
    return;
  }
  const compiler = join(
    ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMES_FOLDER,
    'hermesc',
  );
  const bytecode = `${bundleFile}.hbc`;
  run(compiler, ['-w', '-O', '-emit-binary', '-out', bytecode, bundleFile]);
  const mebibytes = (statSync(bytecode).size / 2 ** 20).toFixed(1);
  report(`${platform}: Hermes compiles it, to ${mebibytes} MiB`);
}

mkdirSync(join(OUT, 'tmp'), { recursive: true });

checkAutolinking();
for (const platform of PLATFORMS) {
  rmSync(join(OUT, platform), { recursive: true, force: true });
  checkCodegen(platform);
  const bundleFile = bundle(platform);
  checkContents(platform, bundleFile);
  checkBytecode(platform, bundleFile);
}
