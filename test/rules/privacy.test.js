import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { HOUR_MS } from '@glowworm/domain/time';
import { buildQuery } from '@glowworm/frontend/src/services/firestoreListener.js';
import { queries } from '@glowworm/frontend/src/services/queries.js';
import { getDocs } from 'firebase/firestore';
import { backend, connectAs } from './rulesFixture.js';

function queryFeed(member, { hoursBack = 48, limit = 25 } = {}) {
  return connectAs(member)
    .collection('pulses')
    .where('status', '==', 'visible')
    .where('createdAt', '>', new Date(Date.now() - hoursBack * HOUR_MS))
    .limit(limit)
    .get();
}

function queryReplies(member, field, value, status = 'visible') {
  return connectAs(member)
    .collection('replies')
    .where(field, '==', value)
    .where('status', '==', status)
    .limit(25)
    .get();
}

const getDocument = (member, path) => connectAs(member).doc(path).get();

for (const [name, createQuery] of Object.entries(queries)) {
  test(`the rules allow the app's query ${name}`, async () => {
    const { pulseId } = await backend.createThread();
    const moderator = await backend.createModerator();
    const query = createQuery({
      userId: moderator.id,
      pulseId,
      now: Date.now(),
      regionIds: ['9_11'],
    });
    await assertSucceeds(
      getDocs(buildQuery(connectAs(moderator), { ...query, limit: query.limit ?? 20 })),
    );
  });
}

test('nobody can set their own role', async () => {
  const member = await backend.createMember();
  await assertFails(connectAs(member).doc(`users/${member.id}`).update({ role: 'moderator' }));
});

test('the feed can be listed only about 48 hours back', async () => {
  const member = await backend.createMember();
  await assertSucceeds(queryFeed(member, { hoursBack: 48.5 }));
  await assertFails(queryFeed(member, { hoursBack: 50 }));
});

test('a page holds at most 25 pulses', async () => {
  const member = await backend.createMember();
  await assertSucceeds(queryFeed(member, { limit: 25 }));
  await assertFails(queryFeed(member, { limit: 26 }));
});

test('a user without a handle can read their record and not the feed', async () => {
  const user = await backend.createMember({ handle: null });
  await assertSucceeds(getDocument(user, `users/${user.id}`));
  await assertFails(queryFeed(user));
});

test('replies can be listed by pulse and not by author', async () => {
  const { author, reader, pulseId } = await backend.createThread();
  await assertSucceeds(queryReplies(reader, 'pulseId', pulseId));
  await assertFails(queryReplies(reader, 'authorId', author.id));
  await assertFails(queryReplies(reader, 'authorHandle', author.handle));
});

test('a hidden pulse can be read by its author alone', async () => {
  const { author, reader, pulseId } = await backend.createThread();
  await backend.hidePost('pulse', pulseId);
  await assertSucceeds(getDocument(author, `pulses/${pulseId}`));
  await assertFails(getDocument(reader, `pulses/${pulseId}`));
});

test("a hidden pulse's replies cannot be read by other members", async () => {
  const { author, reader, pulseId } = await backend.createThread();
  const replyId = await author.createReply(pulseId);
  await assertSucceeds(getDocument(reader, `replies/${replyId}`));
  await backend.hidePost('pulse', pulseId);
  await assertFails(getDocument(reader, `replies/${replyId}`));
  await assertFails(queryReplies(reader, 'pulseId', pulseId));
});

test('a removed pulse can be read by its author alone', async () => {
  const { author, reader, pulseId } = await backend.createThread();
  await reader.fileReport('pulse', pulseId);
  const moderator = await backend.createModerator();
  await moderator.call('resolveReports', {
    targetType: 'pulse',
    targetId: pulseId,
    action: 'remove',
  });
  assert.equal((await getDocument(author, `pulses/${pulseId}`)).get('text'), '');
  await assertFails(getDocument(reader, `pulses/${pulseId}`));
});

test('a hidden reply can be read by its author alone', async () => {
  const { author, reader, pulseId } = await backend.createThread();
  const replyId = await reader.createReply(pulseId);
  await backend.hidePost('reply', replyId);
  await assertSucceeds(getDocument(reader, `replies/${replyId}`));
  await assertFails(getDocument(author, `replies/${replyId}`));
  await assertFails(queryReplies(author, 'pulseId', pulseId, 'hidden'));
});

test('a moderator cannot tell a report that exists from one that does not', async () => {
  const { author, reader, pulseId } = await backend.createThread();
  const moderator = await backend.createModerator();
  await reader.fileReport('pulse', pulseId);
  await assertSucceeds(getDocument(moderator, `moderationQueue/pulse_${pulseId}`));
  await assertFails(getDocument(moderator, `reports/pulse_${pulseId}_${reader.id}`));
  await assertFails(getDocument(moderator, `reports/pulse_${pulseId}_${author.id}`));
});

test('nobody can find out who has blocked them', async () => {
  const [blocker, blocked, bystander] = await backend.createMembers(3);
  await blocker.call('setBlock', { handle: blocked.handle, blocked: true });
  await assertFails(
    connectAs(blocked).collection('blocks').where('blockedUserId', '==', blocked.id).limit(1).get(),
  );
  await assertFails(getDocument(blocked, `blocks/${blocker.id}_${blocked.id}`));
  await assertFails(getDocument(blocked, `blocks/${bystander.id}_${blocked.id}`));
});

test('only its owner can learn that a reaction does not exist', async () => {
  const { author, reader, pulseId } = await backend.createThread();
  await assertSucceeds(getDocument(reader, `reactions/${pulseId}_${reader.id}`));
  await assertFails(getDocument(author, `reactions/${pulseId}_${reader.id}`));
});

test('the token of a deleted account can read nothing', async () => {
  const member = await backend.createMember();
  await member.call('deleteAccount', { handle: member.handle });
  await assertFails(queryFeed(member));
  await assertFails(getDocument(member, `users/${member.id}`));
  await assertFails(getDocument(member, `dailyCounts/${member.id}_2027-01-07`));
});
