import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_BLOCK_COUNT } from '@glowworm/domain/limits';
import { writeDocuments } from '../support/bulkData.js';
import { assertRefused, createBackend } from '../support/testBackend.js';

async function setUpThread(t) {
  const backend = await createBackend(t);
  const { author, reader, pulseId } = await backend.createThread();
  const setBlock = (blocked) => author.call('setBlock', { handle: reader.handle, blocked });
  return { backend, author, reader, pulseId, setBlock };
}

test("a blocked handle's replies and reactions are refused in neutral words", async (t) => {
  const { reader, pulseId, setBlock } = await setUpThread(t);
  await setBlock(true);
  const refusal = { details: { code: 'NOT_ALLOWED' }, message: 'The pulse is not available.' };
  await assert.rejects(reader.createReply(pulseId), refusal);
  await assert.rejects(reader.call('react', { pulseId, feeling: 'calm' }), refusal);
});

test('unblocking lets the handle reply again', async (t) => {
  const { reader, pulseId, setBlock } = await setUpThread(t);
  await setBlock(true);
  await setBlock(false);
  await assert.doesNotReject(reader.createReply(pulseId));
});

test("blocking deletes the notifications that quote the handle's replies", async (t) => {
  const { backend, reader, pulseId, setBlock } = await setUpThread(t);
  await reader.createReply(pulseId);
  await setBlock(true);
  assert.equal(await backend.countDocuments('notifications'), 0);
});

test('nobody can block their own handle', async (t) => {
  const { author } = await setUpThread(t);
  await assertRefused(
    author.call('setBlock', { handle: author.handle, blocked: true }),
    'NOT_ALLOWED',
  );
});

test('a block past the limit is refused', async (t) => {
  const { backend, author, setBlock } = await setUpThread(t);
  await writeDocuments(backend.context, 'blocks', MAX_BLOCK_COUNT, () => ({ userId: author.id }));
  await assertRefused(setBlock(true), 'LIMIT_REACHED', { remaining: 0 });
});
