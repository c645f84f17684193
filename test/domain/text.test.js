import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseText } from '@glowworm/domain/text';
import * as fc from 'fast-check';
import { loadCases } from '../support/cases.js';
import { assertProperty } from '../support/random.js';

const AWKWARD_UNITS = [
  ...'ae \n\r\t\0\u0301\u200b\u200d\u202e\u2028\u2800\u3164\ufeff\u00a0',
  '\ud83d',
  '\udc69',
];
const awkwardText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...AWKWARD_UNITS) }),
  fc.string({ unit: 'binary' }),
);

for (const { case: name, text, repeat = 1, accepted, storedAs } of loadCases('text')) {
  test(`text: ${name}`, () => {
    const rawText = text.repeat(repeat);
    const result = parseText(rawText);
    assert.equal(result.error === null, accepted);
    if (accepted) assert.equal(result.text, storedAs ?? rawText);
  });
}

test('spaces at the end of a line are not counted or stored', () => {
  assert.equal(parseText('one  \ntwo').text, 'one\ntwo');
});

test('one grapheme of more than 16 KiB is too large', () => {
  assert.equal(parseText(`a${'\u0301'.repeat(9000)}`).error, 'tooLarge');
});

test('a subdivision flag keeps its invisible tag characters', () => {
  const flag = '\u{1f3f4}\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}';
  assert.deepEqual(parseText(flag), { text: flag, length: 1, error: null });
});

test('parsing is idempotent, so the phone and the server agree', () => {
  assertProperty(awkwardText, (rawText) => {
    const result = parseText(rawText);
    assert.deepEqual(parseText(result.text), result);
  });
});

test('parsed text is well-formed Unicode', () => {
  assertProperty(awkwardText, (rawText) => assert.ok(parseText(rawText).text.isWellFormed()));
});
