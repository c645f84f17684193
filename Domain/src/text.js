import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_TEXT_LENGTH = 280;
const MAX_TEXT_BYTES = 16 * 1024;

const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// Controls other than tab and line feed, lone surrogates, bidi overrides and isolates, and the BOM.
const DISALLOWED_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const BLANK_LINE = /^[\s\p{Default_Ignorable_Code_Point}\u2800]*$/u;

function exceedsByteLimit(text) {
  return text.length > MAX_TEXT_BYTES || new TextEncoder().encode(text).length > MAX_TEXT_BYTES;
}

function normalizeText(rawText) {
  return rawText
    .replace(LINE_BREAKS, '\n')
    .replace(DISALLOWED_CHARACTERS, '')
    .split('\n')
    .map((line) => (BLANK_LINE.test(line) ? '' : line.trimEnd()))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .normalize('NFC');
}

function findLengthError(length) {
  if (length === 0) return 'empty';
  return length > MAX_TEXT_LENGTH ? 'tooLong' : null;
}

/**
 * Normalizes the text of a pulse or reply. Returns `{ text, length, error }`, where `length` counts
 * graphemes and `error` is null, 'empty', 'tooLong' or 'tooLarge' (then `length` is null).
 */
export function parseText(rawText) {
  if (exceedsByteLimit(rawText)) return { text: '', length: null, error: 'tooLarge' };
  const text = normalizeText(rawText);
  const length = countGraphemes(text);
  return { text, length, error: findLengthError(length) };
}
