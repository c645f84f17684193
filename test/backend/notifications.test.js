import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@glowworm/domain/time';
import { createBackend } from '../support/testBackend.js';

async function setUpThread(t) {
  const backend = await createBackend(t);
  const thread = await backend.createThread();
  await thread.author.call('updateSettings', { pushEndpoint: 'local:author' });

  async function assertCounts(expected) {
    const listItems = await backend.countDocuments('notifications');
    assert.deepEqual({ listItems, pushes: backend.pushes.length }, expected);
  }
  return { ...thread, backend, assertCounts };
}

test('a push carries no reply text and no handle', async (t) => {
  const { backend, reader, pulseId } = await setUpThread(t);
  const replyId = await reader.createReply(pulseId);
  assert.deepEqual(backend.pushes, [
    { endpoint: 'local:author', body: 'Someone replied to your pulse.', pulseId, replyId },
  ]);
});

test('five simultaneous replies give five list items and one push', async (t) => {
  const { backend, pulseId, assertCounts } = await setUpThread(t);
  const members = await backend.createMembers(5);
  await Promise.all(members.map((member) => member.createReply(pulseId)));
  await assertCounts({ listItems: 5, pushes: 1 });

  const flagged = (await backend.readCollection('notifications')).filter(({ pushed }) => pushed);
  assert.deepEqual(
    flagged.map(({ id }) => id),
    [backend.pushes[0].replyId],
  );
});

for (const [minutes, pushes] of [
  [9, 1],
  [11, 2],
]) {
  test(`two replies ${minutes} minutes apart give a push count of ${pushes}`, async (t) => {
    const { backend, reader, pulseId, assertCounts } = await setUpThread(t);
    await reader.createReply(pulseId);
    backend.clock.advanceTime(minutes * MINUTE_MS);
    await reader.createReply(pulseId);
    await assertCounts({ listItems: 2, pushes });
  });
}

const SILENT_ACTIONS = {
  "one's own reply": ({ author, pulseId }) => author.createReply(pulseId),
  'a reaction': ({ reader, pulseId }) => reader.call('react', { pulseId, feeling: 'calm' }),
  'a report': ({ reader, pulseId }) => reader.fileReport('pulse', pulseId, 'self_harm'),
  "a blocked handle's reply": async ({ author, reader, pulseId }) => {
    await author.call('setBlock', { handle: reader.handle, blocked: true });
    await assert.rejects(reader.createReply(pulseId));
  },
  'Roll Call': async ({ backend, author }) => {
    backend.clock.setTime('2027-01-07T21:00:00.800Z');
    await author.call('rollCallCheckIn');
    await backend.runJobs();
  },
};

for (const [name, runAction] of Object.entries(SILENT_ACTIONS)) {
  test(`${name} notifies nobody`, async (t) => {
    const thread = await setUpThread(t);
    await runAction(thread);
    await thread.assertCounts({ listItems: 0, pushes: 0 });
  });
}

test('the toggle stops the push and not the list', async (t) => {
  const { author, reader, pulseId, assertCounts } = await setUpThread(t);
  await author.call('updateSettings', { notifyReplies: false });
  await reader.createReply(pulseId);
  await assertCounts({ listItems: 1, pushes: 0 });
});

test('a failing channel does not fail the reply', async (t) => {
  const { backend, reader, pulseId } = await setUpThread(t);
  const send = t.mock.method(backend.context.pushChannel, 'send', () =>
    Promise.reject(new Error('down')),
  );
  await assert.doesNotReject(reader.createReply(pulseId));
  assert.equal(send.mock.callCount(), 1);
});

test('a hanging channel does not hold up the reply', async (t) => {
  const { backend, reader, pulseId } = await setUpThread(t);
  t.mock.method(backend.context.pushChannel, 'send', () => new Promise(() => {}));
  await assert.doesNotReject(reader.createReply(pulseId));
});

test("a notification holds its reply's words only while the reply is visible", async (t) => {
  const { backend, reader, pulseId } = await setUpThread(t);
  const replyId = await reader.createReply(pulseId, 'The words.');
  const readText = async () => (await backend.readDocument(`notifications/${replyId}`)).replyText;

  await backend.hidePost('reply', replyId);
  assert.equal(await readText(), null);
  const moderator = await backend.createModerator();
  await moderator.call('resolveReports', {
    targetType: 'reply',
    targetId: replyId,
    action: 'dismiss',
  });
  assert.equal(await readText(), 'The words.');
});

test('only its owner can mark a notification as read', async (t) => {
  const { backend, author, reader, pulseId } = await setUpThread(t);
  const id = await reader.createReply(pulseId);
  await reader.call('markNotificationsRead', { ids: [id] });
  assert.equal((await backend.readDocument(`notifications/${id}`)).read, false);
  await author.call('markNotificationsRead', { ids: [id, id] });
  assert.equal((await backend.readDocument(`notifications/${id}`)).read, true);
});
