import { getRandomValues } from 'expo-crypto';
import { v4 as createUuidV4 } from 'uuid';

// Hermes has no global `crypto`, so uuid is handed its bytes.
export function createId() {
  return createUuidV4({ random: getRandomValues(new Uint8Array(16)) });
}

/** Returns a cryptographically random number in [0, 1). */
export function getRandomFraction() {
  return getRandomValues(new Uint32Array(1))[0] / 2 ** 32;
}
