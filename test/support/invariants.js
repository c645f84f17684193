// Recomputes every derived value from the rows, without the services' own code.
import assert from 'node:assert/strict';
import { FEELINGS } from '@glowworm/domain/feelings';
import { DAILY_LIMITS } from '@glowworm/domain/limits';

const USER_ID_FIELDS = [
  'userId',
  'authorId',
  'pulseAuthorId',
  'replyAuthorId',
  'reporterId',
  'targetAuthorId',
  'blockedUserId',
];

async function readTables(db) {
  const tables = {};
  for (const collection of await db.listCollections()) {
    const { docs } = await collection.get();
    tables[collection.id] = docs.map((row) => ({ ...row.data(), id: row.id, path: row.ref.path }));
  }
  return tables;
}

function countByFeeling(rows) {
  return Object.fromEntries(
    FEELINGS.map((feeling) => [feeling, rows.filter((row) => row.feeling === feeling).length]),
  );
}

function assertNoOrphans(tables) {
  const rows = Object.values(tables).flat();
  const paths = new Set(rows.map((row) => row.path));
  for (const row of rows) {
    const references = [
      ...USER_ID_FIELDS.map((field) => ['users', row[field]]),
      ['pulses', row.pulseId],
      ['pulses', row.parentPulse?.id],
      ['replies', row.replyId],
      [row.targetType === 'pulse' ? 'pulses' : 'replies', row.targetId],
    ];
    for (const [collection, id] of references.filter(([, value]) => value)) {
      assert.ok(
        paths.has(`${collection}/${id}`),
        `${row.path} points at missing ${collection}/${id}`,
      );
    }
  }
}

function assertPulseCounts({ pulses = [], replies = [], reactions = [] }) {
  for (const { id, path, reactionCounts, replyCount } of pulses) {
    const ownReactions = reactions.filter((row) => row.pulseId === id);
    const visibleReplies = replies.filter((row) => row.pulseId === id && row.status === 'visible');
    assert.deepEqual(reactionCounts, countByFeeling(ownReactions), `${path} reactionCounts`);
    assert.equal(replyCount, visibleReplies.length, `${path} replyCount`);
  }
}

function assertModerationState({ pulses = [], replies = [], reports = [], moderationQueue = [] }) {
  for (const { id, path, status, text } of [...pulses, ...replies]) {
    const queueItem = moderationQueue.find((item) => item.targetId === id);
    const openReports = reports.filter((row) => row.targetId === id && row.state === 'open');
    const queuedCount = Object.values(queueItem?.reasonCounts ?? {}).reduce((a, b) => a + b, 0);
    assert.equal(queuedCount, openReports.length, `${path} open reports`);
    assert.equal(queueItem?.isHidden ?? false, status === 'hidden', `${path} isHidden`);
    assert.equal(text === '', status === 'removed', `${path} text`);
  }
}

function assertNotificationTexts({ notifications = [], replies = [] }) {
  for (const { path, replyId, replyText } of notifications) {
    const { status, text } = replies.find((reply) => reply.id === replyId);
    assert.equal(replyText, { visible: text, hidden: null }[status], `${path} replyText`);
  }
}

function assertTiles({ feelingDrops = [], mapRegions = [] }) {
  const expectedTiles = {};
  for (const tileId of new Set(feelingDrops.map((drop) => drop.tileId))) {
    const drops = feelingDrops.filter((drop) => drop.tileId === tileId);
    if (new Set(drops.map((drop) => drop.userId)).size < 3) continue;
    const counts = Object.entries(countByFeeling(drops)).filter(([, count]) => count > 0);
    expectedTiles[tileId] = Object.fromEntries(counts);
  }
  assert.deepEqual(Object.assign({}, ...mapRegions.map((region) => region.tiles)), expectedTiles);
}

function assertDailyLimits({ dailyCounts = [] }) {
  for (const row of dailyCounts) {
    for (const [name, limit] of Object.entries(DAILY_LIMITS)) {
      assert.ok((row[name] ?? 0) <= limit, `${row.path} has ${row[name]} ${name}`);
    }
  }
}

/** Call once no action is in flight and the jobs have run. */
export async function assertInvariants(db) {
  const tables = await readTables(db);
  assertNoOrphans(tables);
  assertPulseCounts(tables);
  assertModerationState(tables);
  assertNotificationTexts(tables);
  assertTiles(tables);
  assertDailyLimits(tables);
}
