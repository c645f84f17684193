import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FEELINGS } from '@glowworm/domain/feelings';
import { measureFirestoreUsage } from '../support/firestoreMeter.js';
import { assertRefused, countOutcomes, createBackend } from '../support/testBackend.js';

const NO_REACTIONS = { calm: 0, tired: 0, hopeful: 0, sad: 0, anxious: 0 };

async function setUpPulse(t) {
  const backend = await createBackend(t);
  const { pulseId, ...members } = await backend.createThread();
  return {
    ...members,
    backend,
    sendReaction: (member, feeling) => member.call('react', { pulseId, feeling }),
    readCounts: async () => (await backend.readDocument(`pulses/${pulseId}`)).reactionCounts,
  };
}

test('a different feeling replaces the reaction', async (t) => {
  const { reader, sendReaction, readCounts } = await setUpPulse(t);
  await sendReaction(reader, 'calm');
  assert.deepEqual(await sendReaction(reader, 'sad'), { feeling: 'sad' });
  assert.deepEqual(await readCounts(), { ...NO_REACTIONS, sad: 1 });
});

test('the same feeling removes the reaction', async (t) => {
  const { reader, sendReaction, readCounts } = await setUpPulse(t);
  await sendReaction(reader, 'sad');
  assert.deepEqual(await sendReaction(reader, 'sad'), { feeling: null });
  assert.deepEqual(await readCounts(), NO_REACTIONS);
});

test('nobody can react to their own pulse', async (t) => {
  const { author, sendReaction } = await setUpPulse(t);
  await assertRefused(sendReaction(author, 'calm'), 'NOT_ALLOWED');
});

test('200 members reacting at once all succeed, with exact counts', async (t) => {
  const { backend, sendReaction, readCounts } = await setUpPulse(t);
  const members = await backend.createMembers(200);
  const calls = members.map((member, index) => sendReaction(member, FEELINGS[index % 5]));
  assert.deepEqual(await countOutcomes(calls), { OK: 200 });
  assert.deepEqual(await readCounts(), { calm: 40, tired: 40, hopeful: 40, sad: 40, anxious: 40 });
});

test('a reaction costs 4 reads and 2 writes', async (t) => {
  const { reader, sendReaction } = await setUpPulse(t);
  const usage = await measureFirestoreUsage(() => sendReaction(reader, 'calm'));
  assert.deepEqual(usage, { readCount: 4, writeCount: 2 });
});
