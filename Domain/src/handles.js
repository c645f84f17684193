import { normalizeTypedInput } from './typedInput.js';

export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;

const STAFF_WORDS = ['admin', 'administrator', 'moderator', 'support', 'glowworm'];
const STAFF_NAME = new RegExp(`^(${STAFF_WORDS.join('|')})+(s|team|staff|official)?$`);

const SUGGESTED_NOUNS = `acorn alder badger birch bramble brook candle cedar clover comet cricket
  dune ember fern finch harbor hazel heron juniper kettle lantern lichen linen maple meadow moss
  moth otter pebble plover quill reed river robin sorrel sparrow thimble thistle willow wren`.split(
  /\s+/,
);

function findHandleError(handle) {
  if (/[^a-z0-9_]/.test(handle)) return 'invalidCharacter';
  if (handle.length < MIN_HANDLE_LENGTH) return 'tooShort';
  return handle.length > MAX_HANDLE_LENGTH ? 'tooLong' : null;
}

/** Returns `{ handle, error }`; `error` is null, 'invalidCharacter', 'tooShort' or 'tooLong'. */
export function parseHandle(rawHandle) {
  const handle = normalizeTypedInput(rawHandle).toLowerCase().replace(/^@/, '');
  return { handle, error: findHandleError(handle) };
}

/** Matches whole words, so `admin_1` is reserved and `badminton` is not. */
export function isReservedHandle(handle) {
  const words = handle.split(/[\d_]+/);
  return [...words, words.join('')].some((word) => STAFF_NAME.test(word));
}

/** `random` returns a number in [0, 1). */
export function suggestHandle(random) {
  const noun = SUGGESTED_NOUNS[Math.floor(random() * SUGGESTED_NOUNS.length)];
  return `${noun}_${1 + Math.floor(random() * 9999)}`;
}
