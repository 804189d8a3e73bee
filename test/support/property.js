import fc from 'fast-check';

/** Checks a property on the same few hundred inputs in every run. */
export const forAll = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 22, numRuns: 300 });
