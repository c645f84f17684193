import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@glowworm/domain/time';
import {
  LONDON_TILE_ID,
  NAIROBI_TILE_ID,
  runConcurrently,
  runSequentially,
} from '../support/colony.js';
import { assertRefused, createBackend } from '../support/testBackend.js';

const LONDON_DROP = { tileId: LONDON_TILE_ID, feeling: 'calm' };
const NEIGHBOR_TILE_ID = '3144_2486';

async function setUpLitTile(t) {
  const backend = await createBackend(t);
  const [member] = await backend.dropFeelings(LONDON_TILE_ID, ['calm', 'sad', 'sad']);
  await backend.runJobs();
  return { backend, member };
}

async function aggregateTiles(backend) {
  await backend.runJobs();
  return backend.readPublishedTiles();
}

test('three members light a tile', async (t) => {
  const { backend } = await setUpLitTile(t);
  assert.deepEqual(await backend.readCollection('mapRegions'), [
    { id: '9_11', tiles: { [LONDON_TILE_ID]: { calm: 1, sad: 2 } } },
  ]);
});

test('no drop publishes by itself', async (t) => {
  const backend = await createBackend(t);
  await backend.dropFeelings(LONDON_TILE_ID, ['calm', 'calm', 'calm']);
  assert.deepEqual(await backend.readPublishedTiles(), {});
});

test("one member's drops in three different hours light nothing", async (t) => {
  const backend = await createBackend(t);
  const member = await backend.createMember();
  await runSequentially(3, async () => {
    await member.call('dropFeeling', LONDON_DROP);
    backend.clock.advanceTime(HOUR_MS);
  });
  assert.deepEqual(await aggregateTiles(backend), {});
  assert.equal(await backend.countDocuments('feelingDrops'), 3);
});

test('a drop after an hour adds to the count', async (t) => {
  const { backend, member } = await setUpLitTile(t);
  backend.clock.advanceTime(HOUR_MS);
  assert.deepEqual(await member.call('dropFeeling', LONDON_DROP), { replaced: false });
  assert.deepEqual(await aggregateTiles(backend), { [LONDON_TILE_ID]: { calm: 2, sad: 2 } });
});

test('a tile goes dark when a replacement takes it below three members', async (t) => {
  const { backend, member } = await setUpLitTile(t);
  backend.clock.advanceTime(58 * MINUTE_MS);
  assert.deepEqual(await member.call('dropFeeling', { tileId: NAIROBI_TILE_ID, feeling: 'calm' }), {
    replaced: true,
  });
  assert.deepEqual(await aggregateTiles(backend), {});
});

test('a tile goes dark when expiry takes it below three members', async (t) => {
  const { backend } = await setUpLitTile(t);
  backend.clock.advanceTime(23 * HOUR_MS);
  await backend.dropFeelings(LONDON_TILE_ID, ['calm', 'calm']);
  backend.clock.advanceTime(HOUR_MS);
  assert.deepEqual(await aggregateTiles(backend), {});
  assert.deepEqual(await backend.readDocument('mapSummaries/world'), { regions: {} });
  assert.equal(await backend.countDocuments('feelingDrops'), 2);
});

test('a hidden tile changes nothing that members can read', async (t) => {
  const { backend } = await setUpLitTile(t);
  const { db } = backend.context;
  const readUpdateTimes = async () =>
    (await db.getAll(db.doc('mapRegions/9_11'), db.doc('mapSummaries/world'))).map(
      (row) => row.updateTime,
    );
  const before = await readUpdateTimes();

  await backend.dropFeelings(NEIGHBOR_TILE_ID, ['calm', 'calm']);
  await backend.runJobs();
  assert.deepEqual(await readUpdateTimes(), before);
});

test('the summary adds up the lit tiles of a cell', async (t) => {
  const { backend } = await setUpLitTile(t);
  await backend.dropFeelings(NEIGHBOR_TILE_ID, ['calm', 'calm', 'tired']);
  await backend.runJobs();
  assert.deepEqual(await backend.readDocument('mapSummaries/world'), {
    regions: { '9_11': { '141_179': { calm: 3, tired: 1, hopeful: 0, sad: 2, anxious: 0 } } },
  });
});

test('ten simultaneous drops by one member leave one', async (t) => {
  const backend = await createBackend(t);
  const member = await backend.createMember();
  await runConcurrently(10, () => member.call('dropFeeling', LONDON_DROP));
  assert.equal(await backend.countDocuments('feelingDrops'), 1);
});

test('a tile id off the grid is INVALID_INPUT', async (t) => {
  const member = await (await createBackend(t)).createMember();
  await assertRefused(
    member.call('dropFeeling', { ...LONDON_DROP, tileId: '3999_3' }),
    'INVALID_INPUT',
  );
});
