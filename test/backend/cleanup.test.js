import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@glowworm/domain/time';
import { createActiveMember } from '../support/activeMember.js';
import { findMentions } from '../support/databaseScan.js';
import { signInByMail } from '../support/signIn.js';
import { createBackend } from '../support/testBackend.js';

const LIFETIMES = [
  { collection: 'signInChallenges', keptAtMs: 8 * MINUTE_MS, erasedAtMs: 10 * MINUTE_MS },
  { collection: 'rateLimits', keptAtMs: 58 * MINUTE_MS, erasedAtMs: HOUR_MS },
  { collection: 'feelingDrops', keptAtMs: 23 * HOUR_MS, erasedAtMs: DAY_MS },
  { collection: 'dailyCounts', keptAtMs: 2 * DAY_MS, erasedAtMs: 3 * DAY_MS },
  { collection: 'checkIns', keptAtMs: 2 * DAY_MS, erasedAtMs: 3 * DAY_MS },
  { collection: 'suspensions', keptAtMs: 6 * DAY_MS, erasedAtMs: 7 * DAY_MS },
];

for (const { collection, keptAtMs, erasedAtMs } of LIFETIMES) {
  test(`${collection} are erased when they expire, and not before`, async (t) => {
    const backend = await createBackend(t);
    await createActiveMember(backend);
    async function countAfter(durationMs) {
      backend.clock.advanceTime(durationMs);
      await backend.runJobs();
      return backend.countDocuments(collection);
    }
    assert.ok((await countAfter(keptAtMs)) > 0);
    assert.equal(await countAfter(erasedAtMs - keptAtMs), 0);
  });
}

test('an account that never picked a handle is erased after a day', async (t) => {
  const backend = await createBackend(t);
  const abandonedUserId = await signInByMail(backend, 'old@example.com');
  await backend.createMember();
  backend.clock.advanceTime(DAY_MS);
  await signInByMail(backend, 'new@example.com');

  await backend.runJobs();
  assert.deepEqual(await findMentions(backend.context, [abandonedUserId]), []);
  assert.equal(await backend.countDocuments('users'), 2);
});

test('an Auth user with no record is erased', async (t) => {
  const backend = await createBackend(t);
  const userId = await signInByMail(backend, 'owl@example.com');
  await backend.context.auth.createUser({ uid: 'orphan' });
  await backend.runJobs();
  const { users } = await backend.context.auth.listUsers();
  assert.deepEqual(
    users.map((user) => user.uid),
    [userId],
  );
});
