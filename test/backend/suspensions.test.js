import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@glowworm/domain/time';
import { execa } from 'execa';
import { LONDON_TILE_ID } from '../support/colony.js';
import { assertRefused, createBackend } from '../support/testBackend.js';

async function setUpSuspension(t, term) {
  const backend = await createBackend(t);
  const { author, reader: member, pulseId } = await backend.createThread();
  const moderator = await backend.createModerator();
  await moderator.call('setSuspension', { handle: member.handle, term });
  return { backend, author, member, moderator, pulseId };
}

function runModeratorScript({ projectId }, ...args) {
  return execa('node', ['scripts/setModerator.js', ...args, '--project', projectId]);
}

test('posting, replying, reacting and dropping return SUSPENDED with the end date', async (t) => {
  const { member, pulseId } = await setUpSuspension(t, 'permanent');
  const details = { until: '9999-01-01T12:00:00.000Z' };
  await assertRefused(member.createPulse(), 'SUSPENDED', details);
  await assertRefused(member.createReply(pulseId), 'SUSPENDED', details);
  await assertRefused(member.call('react', { pulseId, feeling: 'calm' }), 'SUSPENDED', details);
  await assertRefused(
    member.call('dropFeeling', { tileId: LONDON_TILE_ID, feeling: 'calm' }),
    'SUSPENDED',
    details,
  );
});

test('a suspended member can still check in, report, block, export and delete', async (t) => {
  const { backend, author, member, pulseId } = await setUpSuspension(t, 'week');
  backend.clock.setTime('2027-01-07T21:00:00.800Z');
  await assert.doesNotReject(member.call('rollCallCheckIn'));
  await assert.doesNotReject(member.fileReport('pulse', pulseId));
  await assert.doesNotReject(member.call('setBlock', { handle: author.handle, blocked: true }));
  await assert.doesNotReject(member.call('exportAccount'));
  await assert.doesNotReject(member.call('deleteAccount', { handle: member.handle }));
});

test('a week of suspension ends by itself on the seventh day', async (t) => {
  const { backend, member } = await setUpSuspension(t, 'week');
  backend.clock.advanceTime(6.99 * DAY_MS);
  await assert.rejects(member.createPulse(), /suspended until 2027-01-14/);
  backend.clock.advanceTime(0.01 * DAY_MS);
  await assert.doesNotReject(member.createPulse());
});

test('a week does not shorten a permanent suspension', async (t) => {
  const { member, moderator } = await setUpSuspension(t, 'permanent');
  await moderator.call('setSuspension', { handle: member.handle, term: 'week' });
  await assert.rejects(member.createPulse(), /suspended until 9999/);
});

test('a suspension can be lifted', async (t) => {
  const { backend, member, moderator } = await setUpSuspension(t, 'permanent');
  await moderator.call('setSuspension', { handle: member.handle, term: 'none' });
  await assert.doesNotReject(member.createPulse());
  assert.equal(await backend.countDocuments('suspensions'), 0);
});

test('a suspended moderator cannot suspend anyone', async (t) => {
  const [first, second] = await (await createBackend(t)).createMembers(2, { role: 'moderator' });
  await first.call('setSuspension', { handle: second.handle, term: 'week' });
  await assertRefused(
    second.call('setSuspension', { handle: first.handle, term: 'week' }),
    'NOT_ALLOWED',
  );
});

test('a moderator cannot lift their own suspension', async (t) => {
  const moderator = await (await createBackend(t)).createModerator();
  await assertRefused(
    moderator.call('setSuspension', { handle: moderator.handle, term: 'none' }),
    'NOT_ALLOWED',
  );
});

test("the operator's script grants and revokes the role at once", async (t) => {
  const backend = await createBackend(t);
  const [member, other] = await backend.createMembers(2);
  const suspendOther = () => member.call('setSuspension', { handle: other.handle, term: 'week' });

  await runModeratorScript(backend, 'grant', `@${member.handle.toUpperCase()}`);
  await assert.doesNotReject(suspendOther());
  await runModeratorScript(backend, 'revoke', member.handle);
  await assertRefused(suspendOther(), 'NOT_ALLOWED');
});

test("the operator's script names an unknown handle", async (t) => {
  await assert.rejects(runModeratorScript(await createBackend(t), 'grant', 'nobody'), {
    exitCode: 1,
    stderr: 'No member has handle "nobody".',
  });
});
