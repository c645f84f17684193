import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isAdult, isPlausibleBirthDate } from '@glowworm/domain/age';
import { isReservedHandle, parseHandle, suggestHandle } from '@glowworm/domain/handles';
import { parseCode, parseEmail } from '@glowworm/domain/signIn';
import * as fc from 'fast-check';
import { loadCases, testEach } from '../support/cases.js';
import { assertProperty, createRandom } from '../support/random.js';

for (const { born, today, adult } of loadCases('age')) {
  test(`born ${born} is ${adult ? 'an adult' : 'not an adult'} on ${today}`, () => {
    assert.equal(isAdult(born, today), adult);
  });
}

testEach('isPlausibleBirthDate', (date) => isPlausibleBirthDate(date, '2027-01-07'), [
  ['1990-05-01', true],
  ['0090-05-01', false],
  ['19900-05-01', false],
  ['2027-01-07', false],
  ['2030-01-01', false],
]);

testEach('parseEmail', parseEmail, [
  [' Owl@Example.com ', 'owl@example.com'],
  ["o'neil+night@example.co.uk", "o'neil+night@example.co.uk"],
  ['o\u2019neil@example.com', "o'neil@example.com"],
  ['\u200eowl@example.com\u00a0\n', 'owl@example.com'],
  ['ｏｗｌ＠example.com', 'owl@example.com'],
  ['eule@bücher.example', 'eule@bücher.example'],
  ['owl@example', null],
  ['owl@@example.com', null],
  ['owl..owl@example.com', null],
  ['owl@example.com, fox@example.com', null],
  ['owl@example.com\r\nBcc: fox', null],
  [`${'a'.repeat(65)}@example.com`, null],
]);

testEach('parseCode', parseCode, [
  [' 0123 4567\n', '01234567'],
  ['0123-4567', '01234567'],
  ['0123\u20134567', '01234567'],
  ['０１２３４５６７', '01234567'],
  ['٠١٢٣٤٥٦٧', '01234567'],
  ['0123456', null],
  ['0123456x', null],
]);

testEach('parseHandle', parseHandle, [
  [' @Moth_12 ', { handle: 'moth_12', error: null }],
  ['__abc__', { handle: '__abc__', error: null }],
  ['ab', { handle: 'ab', error: 'tooShort' }],
  ['a'.repeat(21), { handle: 'a'.repeat(21), error: 'tooLong' }],
  ['night owl', { handle: 'night owl', error: 'invalidCharacter' }],
  ['сова', { handle: 'сова', error: 'invalidCharacter' }],
]);

testEach('isReservedHandle', isReservedHandle, [
  ['admin', true],
  ['moderator_7', true],
  ['glow_worm', true],
  ['glowwormsupport', true],
  ['badminton', false],
  ['supportive_owl', false],
]);

test('every suggested handle is valid', () => {
  assertProperty(fc.integer(), (seed) => {
    assert.equal(parseHandle(suggestHandle(createRandom(seed))).error, null);
  });
});
