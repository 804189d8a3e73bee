import { findTool } from '../../dev/tools.js';

/** A `skip` option for node:test. Under CI nothing may be skipped. */
export function skipUnless(condition, reason) {
  if (!condition && process.env.CI) {
    throw new Error(`CI may not skip a test, but this one ${reason}.`);
  }
  return condition ? false : reason;
}

/** A `skip` option that names the programs that are not installed. */
export function needs(...programs) {
  const missing = programs.filter(program => !findTool(program));
  return skipUnless(missing.length === 0, `needs ${missing.join(', ')}`);
}
