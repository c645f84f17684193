import assert from 'node:assert/strict';
import { test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { runSequentially } from '../support/colony.js';
import { findMentions } from '../support/databaseScan.js';
import { measureFirestoreUsage } from '../support/firestoreMeter.js';
import { assertRefused, countOutcomes, createBackend } from '../support/testBackend.js';

const assertLimitReached = (promise) => assertRefused(promise, 'LIMIT_REACHED', { remaining: 0 });

async function createMemberAtLimit(backend, options) {
  const member = await backend.createMember(options);
  return { member, pulseIds: await runSequentially(5, () => member.createPulse()) };
}

test('a pulse is stored cleaned, with nothing that reveals a time zone', async (t) => {
  const backend = await createBackend(t);
  const { author, pulseId } = await backend.createThread('  still\r\nawake ');
  const { createdAt, ...pulse } = await backend.readDocument(`pulses/${pulseId}`);
  assert.equal(createdAt.toDate().toISOString().slice(0, 13), '2027-01-07T12');
  assert.deepEqual(pulse, {
    authorId: author.id,
    authorHandle: author.handle,
    text: 'still\nawake',
    status: 'visible',
    reactionCounts: { calm: 0, tired: 0, hopeful: 0, sad: 0, anxious: 0 },
    replyCount: 0,
  });
});

test('of 30 simultaneous pulses by one member, exactly 5 are stored', async (t) => {
  const backend = await createBackend(t);
  const member = await backend.createMember();
  const sends = Array.from({ length: 30 }, () => member.createPulse());
  assert.deepEqual(await countOutcomes(sends), { OK: 5, LIMIT_REACHED: 25 });
  assert.equal(await backend.countDocuments('pulses'), 5);
});

test('a send repeated with the same id makes one pulse and spends one slot', async (t) => {
  const backend = await createBackend(t);
  const member = await backend.createMember();
  const input = { id: randomUUID(), text: 'Once.' };
  await member.call('createPulse', input);
  assert.deepEqual(await member.call('createPulse', input), { id: input.id, remaining: 4 });
  assert.equal(await backend.countDocuments('pulses'), 1);
});

test('the fifth pulse can be resent', async (t) => {
  const { member, pulseIds } = await createMemberAtLimit(await createBackend(t));
  const id = pulseIds.at(-1);
  assert.deepEqual(await member.call('createPulse', { id, text: 'Again.' }), { id, remaining: 0 });
});

test("another member's id is refused", async (t) => {
  const { reader, pulseId } = await (await createBackend(t)).createThread();
  await assertRefused(reader.call('createPulse', { id: pulseId, text: 'Mine.' }), 'NOT_ALLOWED');
});

test("the limit resets at midnight in the member's zone", async (t) => {
  const backend = await createBackend(t);
  const { member } = await createMemberAtLimit(backend, { timezone: 'Asia/Kolkata' });
  backend.clock.setTime('2027-01-07T23:58:00+05:30');
  await assertLimitReached(member.createPulse());
  backend.clock.setTime('2027-01-08T00:00:00+05:30');
  await assert.doesNotReject(member.createPulse());
});

test('moving to another zone and back gains no slot', async (t) => {
  const { member } = await createMemberAtLimit(await createBackend(t));
  await member.call('updateSettings', { timezone: 'Pacific/Kiritimati' });
  await member.createPulse();
  await member.call('updateSettings', { timezone: 'UTC' });
  await assertLimitReached(member.createPulse());
});

test('deleting a pulse gives no slot back', async (t) => {
  const { member, pulseIds } = await createMemberAtLimit(await createBackend(t));
  await member.call('deletePulse', { id: pulseIds[0] });
  await assertLimitReached(member.createPulse());
});

test('the 21st reply of a day is refused and leaves no trace', async (t) => {
  const backend = await createBackend(t);
  const { reader, pulseId } = await backend.createThread();
  await runSequentially(20, () => reader.createReply(pulseId));
  await assertLimitReached(reader.createReply(pulseId));
  assert.equal((await backend.readDocument(`pulses/${pulseId}`)).replyCount, 20);
  assert.equal(await backend.countDocuments('notifications'), 20);
});

test('a repeated reply is counted once', async (t) => {
  const backend = await createBackend(t);
  const { reader, pulseId } = await backend.createThread();
  const input = { id: randomUUID(), pulseId, text: 'Once.' };
  await runSequentially(2, () => reader.call('createReply', input));
  assert.equal((await backend.readDocument(`pulses/${pulseId}`)).replyCount, 1);
});

test('a reply to a missing pulse is NOT_FOUND', async (t) => {
  const member = await (await createBackend(t)).createMember();
  await assertRefused(member.createReply(randomUUID()), 'NOT_FOUND');
});

test('deleting a pulse takes its replies, reactions, reports and notifications', async (t) => {
  const backend = await createBackend(t);
  const { author, reader, pulseId } = await backend.createThread();
  const replyId = await reader.createReply(pulseId);
  await reader.call('react', { pulseId, feeling: 'calm' });
  await reader.fileReport('pulse', pulseId);
  await author.fileReport('reply', replyId);

  await author.call('deletePulse', { id: pulseId });
  assert.deepEqual(await findMentions(backend.context, [pulseId, replyId]), []);
});

test('deleting a reply takes its count, reports and notification', async (t) => {
  const backend = await createBackend(t);
  const { author, reader, pulseId } = await backend.createThread();
  const replyId = await reader.createReply(pulseId);
  await author.fileReport('reply', replyId);

  await reader.call('deleteReply', { id: replyId });
  assert.deepEqual(await findMentions(backend.context, [replyId]), []);
  assert.equal((await backend.readDocument(`pulses/${pulseId}`)).replyCount, 0);
});

test("nobody can delete another member's pulse", async (t) => {
  const { reader, pulseId } = await (await createBackend(t)).createThread();
  await assertRefused(reader.call('deletePulse', { id: pulseId }), 'NOT_ALLOWED');
});

test("a pulse's author cannot delete another member's reply to it", async (t) => {
  const { author, reader, pulseId } = await (await createBackend(t)).createThread();
  await assertRefused(
    author.call('deleteReply', { id: await reader.createReply(pulseId) }),
    'NOT_ALLOWED',
  );
});

test('a pulse costs 3 reads and 2 writes', async (t) => {
  const member = await (await createBackend(t)).createMember();
  assert.deepEqual(await measureFirestoreUsage(member.createPulse), {
    readCount: 3,
    writeCount: 2,
  });
});
