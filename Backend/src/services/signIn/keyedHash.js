import { createHmac } from 'node:crypto';

const MIN_SECRET_LENGTH = 32;

/** `namespace` keeps equal values of different kinds from sharing a hash. */
export function computeKeyedHash({ settings }, namespace, value) {
  // Cloud Functions reads an unbound secret as an empty string.
  if (settings.addressSecret.trim().length < MIN_SECRET_LENGTH) {
    throw new Error(`ADDRESS_SECRET must have at least ${MIN_SECRET_LENGTH} characters.`);
  }
  return createHmac('sha256', settings.addressSecret).update(`${namespace}:${value}`).digest('hex');
}
