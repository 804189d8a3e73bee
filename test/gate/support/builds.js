import { fileURLToPath } from 'node:url';
import { buildGate, GATE_SOURCE } from '../../../dev/gateBuild.js';
import { SANITIZER_FLAGS } from '../../support/sanitizers.js';

const sibling = name => fileURLToPath(new URL(name, import.meta.url));

/** GATE_SANITIZE=1 runs the suite under ASan and UBSan. */
const build = (source, ...sanitizerSources) =>
  process.env.GATE_SANITIZE === '1'
    ? buildGate({
        compiler: 'clang++',
        flags: ['-O1', '-gline-tables-only', ...SANITIZER_FLAGS],
        sources: [source, ...sanitizerSources],
      })
    : buildGate({ sources: [source] });

export const buildGateUnderTest = () =>
  build(GATE_SOURCE, sibling('sanitizerOptions.cpp'));

export const buildOfflineFormula = () => build(sibling('offlineFormula.cpp'));
