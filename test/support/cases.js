import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

export function loadCases(name) {
  return JSON.parse(readFileSync(new URL(`../cases/${name}.json`, import.meta.url), 'utf8'));
}

/** Declares one test for each `[input, expected]` pair. */
export function testEach(name, operation, pairs) {
  for (const [input, expected] of pairs) {
    test(`${name}(${JSON.stringify(input)})`, () => assert.deepEqual(operation(input), expected));
  }
}
