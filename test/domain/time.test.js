import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isNightTime } from '@glowworm/domain/feelingsMap';
import { getRollCall } from '@glowworm/domain/rollCall';
import { getLocalDay, HOUR_MS } from '@glowworm/domain/time';
import * as fc from 'fast-check';
import { loadCases, testEach } from '../support/cases.js';
import { assertProperty } from '../support/random.js';

for (const { timezone, instant, wallClock, localDay, ...expected } of loadCases('time')) {
  test(`${instant} falls on ${localDay} in ${timezone}`, () => {
    assert.equal(getLocalDay(Date.parse(instant), timezone), localDay);
  });

  test(`Roll Call at ${wallClock} in ${timezone}`, () => {
    const { utcOffsetMinutes, phase, acceptsCheckIn } = getRollCall(Date.parse(instant), timezone);
    assert.deepEqual(
      { utcOffsetMinutes, buttonShown: phase === 'open', checkInAccepted: acceptsCheckIn },
      expected,
    );
  });
}

test('the countdown from 22:00 is 22 hours on the night that clocks go forward', () => {
  const now = Date.parse('2027-03-13T22:00:00-05:00');
  assert.equal(getRollCall(now, 'America/New_York').nextOpensAt - now, 22 * HOUR_MS);
});

test('in every zone the countdown ends on the first instant of a Roll Call', () => {
  const instants = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2030, 0) });
  assertProperty(
    instants,
    fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    (now, timezone) => {
      const { nextOpensAt } = getRollCall(now, timezone);
      assert.ok(nextOpensAt > now && nextOpensAt - now <= 26 * HOUR_MS);
      assert.equal(getRollCall(nextOpensAt - 1, timezone).phase, 'upcoming');
      assert.equal(getRollCall(nextOpensAt, timezone).phase, 'open');
    },
  );
});

testEach(
  'isNightTime',
  (time) => isNightTime(Date.parse(`2027-01-07T${time}+05:30`), 'Asia/Kolkata'),
  [
    ['18:59:59', false],
    ['19:00:00', true],
    ['05:59:59', true],
    ['06:00:00', false],
  ],
);
