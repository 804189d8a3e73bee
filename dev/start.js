/** `npm run dev`: all of Shellnod on loopback, until Ctrl-C. */
import { claimDevFolder } from './demo/claim.js';

const parts = [];
let stopping;

function keep(part) {
  parts.push(part);
  return part;
}

async function closeParts() {
  while (parts.length > 0) {
    await parts.pop().close();
  }
  process.exit();
}

// Under npm, Ctrl-C arrives twice: from the terminal, and passed on by npm.
const stop = () => (stopping ??= closeParts());

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stop);
}

try {
  await claimDevFolder();
  // Loading the service takes a moment, in which no stale demo.json may be read.
  const { runDemo } = await import('./demo/run.js');
  await runDemo(keep);
} catch (error) {
  if (!stopping) {
    console.error(`Shellnod cannot start. ${error.message}`);
    process.exitCode = 1;
    stop();
  }
}
