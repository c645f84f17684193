import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@glowworm/domain/time';
import { loadCases } from '../support/cases.js';
import { countOutcomes, createBackend } from '../support/testBackend.js';

const checkIn = (member) => member.call('rollCallCheckIn');

async function setUpOpenRollCall(t, memberCount) {
  const backend = await createBackend(t);
  const members = await backend.createMembers(memberCount);
  backend.clock.setTime('2027-01-07T21:00:00.500Z');
  const readTotal = async () => (await backend.readDocument('rollCallTotals/2027-01-07_0'))?.count;
  return { backend, members, readTotal };
}

for (const { timezone, instant, wallClock, checkInAccepted } of loadCases('time')) {
  test(`a check-in at ${wallClock} in ${timezone} is ${checkInAccepted ? 'accepted' : 'refused'}`, async (t) => {
    const backend = await createBackend(t);
    const member = await backend.createMember({ timezone });
    t.mock.method(backend.clock, 'now', () => Date.parse(instant));
    assert.deepEqual(
      await countOutcomes([checkIn(member)]),
      checkInAccepted ? { OK: 1 } : { WINDOW_CLOSED: 1 },
    );
  });
}

test('checking in twice counts once', async (t) => {
  const { members, readTotal } = await setUpOpenRollCall(t, 1);
  await checkIn(members[0]);
  assert.deepEqual(await checkIn(members[0]), { localDay: '2027-01-07' });
  assert.equal(await readTotal(), 1);
});

test('simultaneous check-ins by one member count once', async (t) => {
  const { members, readTotal } = await setUpOpenRollCall(t, 1);
  await Promise.all([checkIn(members[0]), checkIn(members[0])]);
  assert.equal(await readTotal(), 1);
});

test('a refused check-in does not affect one that arrives with it', async (t) => {
  const { backend, members } = await setUpOpenRollCall(t, 1);
  const memberInTokyo = await backend.createMember({ timezone: 'Asia/Tokyo' });
  assert.deepEqual(await countOutcomes([memberInTokyo, ...members].map(checkIn)), {
    OK: 1,
    WINDOW_CLOSED: 1,
  });
});

test('the total is exact once 100 concurrent check-ins have returned, without the job', async (t) => {
  const { members, readTotal } = await setUpOpenRollCall(t, 100);
  await Promise.all(members.map(checkIn));
  assert.equal(await readTotal(), 100);
});

test('zones with the same offset share a total', async (t) => {
  const { backend, members, readTotal } = await setUpOpenRollCall(t, 1);
  await checkIn(members[0]);
  await checkIn(await backend.createMember({ timezone: 'Africa/Accra' }));
  assert.equal(await readTotal(), 2);
});

test('the job publishes a total whose publisher failed', async (t) => {
  const { backend, members, readTotal } = await setUpOpenRollCall(t, 2);
  await Promise.all(members.map(checkIn));
  await backend.context.db.doc('rollCallTotals/2027-01-07_0').delete();
  await backend.runJobs();
  assert.equal(await readTotal(), 2);
});

test('only the total remains after three days', async (t) => {
  const { backend, members, readTotal } = await setUpOpenRollCall(t, 2);
  await Promise.all(members.map(checkIn));
  backend.clock.advanceTime(3 * DAY_MS);
  await backend.runJobs();
  const counts = await Promise.all(
    ['checkIns', 'rollCallShards', 'rollCallLeases'].map(backend.countDocuments),
  );
  assert.deepEqual(counts, [0, 0, 0]);
  assert.equal(await readTotal(), 2);
});
