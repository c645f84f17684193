import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSequentially } from '../support/colony.js';
import { findMentions } from '../support/databaseScan.js';
import { assertRefused, countOutcomes, createBackend } from '../support/testBackend.js';

async function setUpThread(t) {
  const backend = await createBackend(t);
  const thread = await backend.createThread('The reported words.');
  const moderator = await backend.createModerator();
  return {
    ...thread,
    backend,
    moderator,
    readPulse: () => backend.readDocument(`pulses/${thread.pulseId}`),
    resolveReports: (action, targetType = 'pulse', targetId = thread.pulseId) =>
      moderator.call('resolveReports', { targetType, targetId, action }),
  };
}

async function createPulseIds(backend, count) {
  return Promise.all((await backend.createMembers(count)).map((member) => member.createPulse()));
}

test('three members reporting at once hide a pulse', async (t) => {
  const { backend, pulseId, readPulse } = await setUpThread(t);
  const reporters = await backend.createMembers(3);
  await Promise.all(reporters.map((reporter) => reporter.fileReport('pulse', pulseId)));
  assert.equal((await readPulse()).status, 'hidden');
});

test('one member reporting three times hides nothing', async (t) => {
  const { backend, reader, pulseId, readPulse } = await setUpThread(t);
  await runSequentially(3, () => reader.fileReport('pulse', pulseId));
  assert.equal((await readPulse()).status, 'visible');
  assert.equal(await backend.countDocuments('reports'), 1);
});

test('nobody can report their own pulse', async (t) => {
  const { author, pulseId } = await setUpThread(t);
  await assertRefused(author.fileReport('pulse', pulseId), 'NOT_ALLOWED');
});

test('a member can file 20 reports a day', async (t) => {
  const { backend, reader, pulseId } = await setUpThread(t);
  for (const id of await createPulseIds(backend, 20)) await reader.fileReport('pulse', id);
  await assertRefused(reader.fileReport('pulse', pulseId), 'LIMIT_REACHED', { remaining: 0 });
});

test('a moderator has no report limit', async (t) => {
  const { backend, moderator } = await setUpThread(t);
  for (const id of await createPulseIds(backend, 21)) await moderator.fileReport('pulse', id);
  assert.equal(await backend.countDocuments('reports'), 21);
});

test('after a dismissal the same reporters cannot hide the pulse again', async (t) => {
  const { backend, pulseId, readPulse, resolveReports } = await setUpThread(t);
  const reporters = await backend.hidePost('pulse', pulseId);
  await resolveReports('dismiss');
  for (const reporter of reporters) await reporter.fileReport('pulse', pulseId);
  assert.equal((await readPulse()).status, 'visible');
  assert.equal(await backend.countDocuments('moderationQueue'), 0);
});

for (const status of ['hidden', 'removed']) {
  test(`a ${status} pulse takes no reply, reaction or report`, async (t) => {
    const { backend, reader, pulseId, resolveReports } = await setUpThread(t);
    await backend.hidePost('pulse', pulseId);
    if (status === 'removed') await resolveReports('remove');
    await assertRefused(reader.createReply(pulseId), 'NOT_FOUND');
    await assertRefused(reader.call('react', { pulseId, feeling: 'calm' }), 'NOT_FOUND');
    await assertRefused(reader.fileReport('pulse', pulseId), 'NOT_FOUND');
  });
}

test("removal erases a pulse's text everywhere, including a queued reply's context", async (t) => {
  const { backend, author, reader, pulseId, resolveReports } = await setUpThread(t);
  await author.fileReport('reply', await reader.createReply(pulseId));
  await reader.fileReport('pulse', pulseId);
  await resolveReports('remove');
  assert.deepEqual(await findMentions(backend.context, ['The reported words.']), []);
});

test("removal erases a reply's text everywhere", async (t) => {
  const { backend, author, reader, pulseId, resolveReports } = await setUpThread(t);
  const replyId = await reader.createReply(pulseId, 'A cruel reply.');
  await author.fileReport('reply', replyId);
  await resolveReports('remove', 'reply', replyId);
  assert.deepEqual(await findMentions(backend.context, ['A cruel reply.']), []);
});

test('removal records the reason for the author', async (t) => {
  const { reader, pulseId, readPulse, resolveReports } = await setUpThread(t);
  await reader.fileReport('pulse', pulseId, 'hate');
  await resolveReports('remove');
  assert.equal((await readPulse()).removalReason, 'hate');
});

for (const [action, expectedCount] of [
  ['dismiss', 1],
  ['remove', 0],
]) {
  test(`the reply count follows hiding, then ${action}`, async (t) => {
    const { backend, reader, pulseId, readPulse, resolveReports } = await setUpThread(t);
    const replyId = await reader.createReply(pulseId);
    await backend.hidePost('reply', replyId);
    assert.equal((await readPulse()).replyCount, 0);
    await resolveReports(action, 'reply', replyId);
    assert.equal((await readPulse()).replyCount, expectedCount);
  });
}

test('of two moderators deciding at once, the second is told', async (t) => {
  const { backend, reader, pulseId, resolveReports } = await setUpThread(t);
  const otherModerator = await backend.createModerator();
  await reader.fileReport('pulse', pulseId);
  const decisions = [
    resolveReports('remove'),
    otherModerator.call('resolveReports', {
      targetType: 'pulse',
      targetId: pulseId,
      action: 'dismiss',
    }),
  ];
  assert.deepEqual(await countOutcomes(decisions), { OK: 1, NOT_FOUND: 1 });
});

test('a moderator cannot judge their own words', async (t) => {
  const { reader, moderator, resolveReports } = await setUpThread(t);
  const ownPulseId = await moderator.createPulse();
  await reader.fileReport('pulse', ownPulseId);
  await assertRefused(resolveReports('dismiss', 'pulse', ownPulseId), 'NOT_ALLOWED');
});

test('the queue names no reporter', async (t) => {
  const { backend, reader, pulseId } = await setUpThread(t);
  await reader.fileReport('pulse', pulseId);
  const queueJson = JSON.stringify(await backend.readCollection('moderationQueue'));
  assert.match(queueJson, /The reported words/);
  assert.doesNotMatch(queueJson, new RegExp(`${reader.id}|${reader.handle}`));
});

test('a hidden pulse stays queued after all its reporters delete their accounts', async (t) => {
  const { backend, pulseId, readPulse, resolveReports } = await setUpThread(t);
  for (const reporter of await backend.hidePost('pulse', pulseId)) {
    await reporter.call('deleteAccount', { handle: reporter.handle });
  }
  await resolveReports('dismiss');
  assert.equal((await readPulse()).status, 'visible');
});

test('self-harm reports offer help to the author once per post', async (t) => {
  const { backend, author, reader, moderator, pulseId, resolveReports } = await setUpThread(t);
  const readIsOffered = async () =>
    (await backend.readDocument(`users/${author.id}`)).isHelpOfferPending;
  await reader.fileReport('pulse', pulseId, 'self_harm');
  assert.equal(await readIsOffered(), true);

  await author.call('dismissHelpOffer');
  await resolveReports('dismiss');
  await moderator.fileReport('pulse', pulseId, 'self_harm');
  assert.equal(await readIsOffered(), false);
});
