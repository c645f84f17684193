import { ErrorCode } from './errorCodes.js';
import { MINUTE_MS } from './time.js';
import { convertDigitsToAscii, normalizeTypedInput } from './typedInput.js';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_CODES_PER_ADDRESS_PER_HOUR = 5;

/** Shown by the app and by the public deletion page. */
export const SIGN_IN_MESSAGES = {
  invalidEmail: 'Enter one address, like owl@example.com.',
  invalidCode: `The code has ${CODE_LENGTH} digits.`,
  [ErrorCode.CODE_REJECTED]: 'That code is wrong, used or too old. Check it, or ask for a new one.',
  [ErrorCode.MAIL_FAILED]: 'We could not send the mail. Check the address, or try again soon.',
  [ErrorCode.RATE_LIMITED]: 'That is too many codes for now. Try again in an hour.',
};

const MAX_EMAIL_LENGTH = 254;
// Excludes the separators and quotes with which one string could name several recipients.
const EMAIL_LOCAL_PART = /^[^\s\p{Cc}"(),:;<>@[\\\]]{1,64}$/u;
const EMAIL_DOMAIN =
  /^[a-z0-9\u00c0-\u1fff\u3041-\ud7ff-]+(\.[a-z0-9\u00c0-\u1fff\u3041-\ud7ff-]+)+$/;
const MISPLACED_DOT = /^\.|\.\.|\.$/;
const CODE_SEPARATORS = /[\s\u2010-\u2015\u2212-]/g;

/** Returns the canonical address, or null when `rawEmail` is not exactly one address. */
export function parseEmail(rawEmail) {
  // iOS smart punctuation types U+2019 for an apostrophe.
  const email = normalizeTypedInput(rawEmail).toLowerCase().replaceAll('\u2019', "'");
  const parts = email.split('@');
  if (email.length > MAX_EMAIL_LENGTH || parts.length !== 2) return null;

  const [localPart, domain] = parts;
  const isValidLocalPart = EMAIL_LOCAL_PART.test(localPart) && !MISPLACED_DOT.test(localPart);
  return isValidLocalPart && EMAIL_DOMAIN.test(domain) ? email : null;
}

/** Returns the code's digits, or null when `rawCode` is not CODE_LENGTH digits. */
export function parseCode(rawCode) {
  const code = convertDigitsToAscii(normalizeTypedInput(rawCode)).replace(CODE_SEPARATORS, '');
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}
