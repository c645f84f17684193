import { createHash } from 'node:crypto';
import * as fc from 'fast-check';

const PROPERTY_SEED = 20270108;

/** Checks a synchronous fast-check property with a fixed seed. */
export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: PROPERTY_SEED, numRuns: 500 });
}

/** Returns a function that gives a repeatable sequence of numbers in [0, 1). */
export function createRandom(seed) {
  let counter = 0;
  return () => {
    counter += 1;
    return createHash('sha256').update(`${seed}:${counter}`).digest().readUInt32BE() / 2 ** 32;
  };
}
