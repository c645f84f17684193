import { convertDigitsToAscii, normalizeTypedInput } from './typedInput.js';

const EMAIL_ADDRESS = /[^\s@](@| @ | ?[([]at[)\]] ?)[^\s@.]+(\.| ?[([]dot[)\]] ?| dot )[a-z]{2}/i;
const DATE_OR_RANGE =
  /\b((19|20)\d\d-\d\d-\d\d|\d\d?[.-]\d\d?[.-](19|20)\d\d|(19|20)\d\d ?[-\u2013] ?(19|20)\d\d)\b/g;
// Seven or more digits, with at most three separator characters between neighbours.
const PHONE_NUMBER = /\d([ ().\u2010-\u2015-]{0,3}\d){6,}/;

/** A heuristic. Returns 'email', 'phone' or null. */
export function detectContactDetail(text) {
  const normalizedText = convertDigitsToAscii(normalizeTypedInput(text));
  if (EMAIL_ADDRESS.test(normalizedText)) return 'email';
  return PHONE_NUMBER.test(normalizedText.replace(DATE_OR_RANGE, '#')) ? 'phone' : null;
}
