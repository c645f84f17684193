import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, countOutcomes, createBackend } from '../support/testBackend.js';

async function claimAsNewUser(backend, handle) {
  const user = await backend.createMember({ handle: null });
  return user.call('claimHandle', { handle, timezone: 'UTC' });
}

test('a handle is trimmed, lower-cased and loses its @', async (t) => {
  assert.deepEqual(await claimAsNewUser(await createBackend(t), ' @Moth_12 '), {
    handle: 'moth_12',
  });
});

test('a handle that is an illegal document id can be claimed', async (t) => {
  assert.deepEqual(await claimAsNewUser(await createBackend(t), '__abc__'), { handle: '__abc__' });
});

test('a staff handle counts as taken', async (t) => {
  await assertRefused(claimAsNewUser(await createBackend(t), 'Moderator'), 'HANDLE_TAKEN');
});

test('two users racing for a handle get one winner', async (t) => {
  const users = await (await createBackend(t)).createMembers(2, { handle: null });
  const claims = users.map((user) => user.call('claimHandle', { handle: 'moth', timezone: 'UTC' }));
  assert.deepEqual(await countOutcomes(claims), { OK: 1, HANDLE_TAKEN: 1 });
});

test('a member cannot claim a second handle', async (t) => {
  const member = await (await createBackend(t)).createMember();
  await assertRefused(
    member.call('claimHandle', { handle: 'other', timezone: 'UTC' }),
    'NOT_ALLOWED',
  );
});

test('a user without a handle cannot post', async (t) => {
  const user = await (await createBackend(t)).createMember({ handle: null });
  await assertRefused(user.createPulse(), 'NOT_ALLOWED');
});
