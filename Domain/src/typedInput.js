const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
// The code point of zero in Arabic, Persian, Devanagari, Bengali, Thai and Burmese keypads.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

/** Folds full-width forms and removes the invisible characters and outer spaces of a paste. */
export function normalizeTypedInput(rawInput) {
  return rawInput.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC').trim();
}

export function convertDigitsToAscii(text) {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.codePointAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero ? String(codePoint - zero) : digit;
  });
}
