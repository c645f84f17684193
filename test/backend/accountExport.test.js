import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createActiveMember } from '../support/activeMember.js';
import { createBackend } from '../support/testBackend.js';

test('an export holds one row of each thing that the member made or was sent', async (t) => {
  const { member } = await createActiveMember(await createBackend(t));
  const data = await member.call('exportAccount');
  const rowCounts = Object.entries(data)
    .filter(([, value]) => Array.isArray(value))
    .map(([name, rows]) => [name, rows.length]);

  assert.equal(data.account.handle, member.handle);
  assert.deepEqual(Object.fromEntries(rowCounts), {
    pulses: 1,
    replies: 1,
    reactions: 1,
    notifications: 1,
    reports: 1,
    feelingDrops: 1,
    blocks: 1,
    checkIns: 1,
    dailyCounts: 1,
    signInIdentities: 1,
  });
});

test('an export shows no reporter and no blocker', async (t) => {
  const { member, stranger, blocker } = await createActiveMember(await createBackend(t));
  const secrets = [stranger.id, stranger.handle, blocker.id, blocker.handle, 'self_harm'];
  assert.doesNotMatch(
    JSON.stringify(await member.call('exportAccount')),
    new RegExp(secrets.join('|')),
  );
});

test('an export is plain JSON, with ISO times', async (t) => {
  const { author } = await (await createBackend(t)).createThread();
  const data = await author.call('exportAccount');
  assert.deepEqual(JSON.parse(JSON.stringify(data)), data);
  assert.match(data.pulses[0].createdAt, /^2027-01-07T12:\d\d:\d\d\.\d{3}Z$/);
});
