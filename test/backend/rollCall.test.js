import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@glowworm/domain/time';
import { loadCases } from '../support/cases.js';
import { countOutcomes, createBackend } from '../support/testBackend.js';

const checkIn = (member) => member.call('rollCallCheckIn');

// Each test takes another date, because the service remembers its last lease per process.
async function setUpOpenRollCall(t, localDay, memberCount) {
  const backend = await createBackend(t);
  const members = await backend.createMembers(memberCount);
  backend.clock.setTime(`${localDay}T21:00:00.800Z`);
  const readTotal = async () => (await backend.readDocument(`rollCallTotals/${localDay}_0`))?.count;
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
  const { members, readTotal } = await setUpOpenRollCall(t, '2027-02-01', 1);
  await checkIn(members[0]);
  assert.deepEqual(await checkIn(members[0]), { localDay: '2027-02-01' });
  assert.equal(await readTotal(), 1);
});

test('the total is exact once a crowd has been answered, without the job', async (t) => {
  const { members, readTotal } = await setUpOpenRollCall(t, '2027-02-02', 100);
  await Promise.all(members.map(checkIn));
  assert.equal(await readTotal(), 100);
});

test('zones with the same offset share a total', async (t) => {
  const { backend, members, readTotal } = await setUpOpenRollCall(t, '2027-02-03', 1);
  await checkIn(members[0]);
  await checkIn(await backend.createMember({ timezone: 'Africa/Accra' }));
  assert.equal(await readTotal(), 2);
});

test('the job publishes a total whose publisher died', async (t) => {
  const { backend, members, readTotal } = await setUpOpenRollCall(t, '2027-02-04', 2);
  await Promise.all(members.map(checkIn));
  await backend.context.db.doc('rollCallTotals/2027-02-04_0').delete();
  await backend.runJobs();
  assert.equal(await readTotal(), 2);
});

test('only the total remains after three days', async (t) => {
  const { backend, members, readTotal } = await setUpOpenRollCall(t, '2027-02-05', 2);
  await Promise.all(members.map(checkIn));
  backend.clock.advanceTime(3 * DAY_MS);
  await backend.runJobs();
  const counts = await Promise.all(
    ['checkIns', 'rollCallShards', 'rollCallLeases'].map(backend.countDocuments),
  );
  assert.deepEqual(counts, [0, 0, 0]);
  assert.equal(await readTotal(), 2);
});
