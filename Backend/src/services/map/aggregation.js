import { isDeepStrictEqual } from 'node:util';
import { FEELINGS } from '@glowworm/domain/feelings';
import { MIN_TILE_MEMBER_COUNT } from '@glowworm/domain/feelingsMap';
import { getRegionId, summarizeTiles } from '@glowworm/domain/mapRegions';
import { getTileCenter } from '@glowworm/domain/tiles';
import { groupBy } from 'es-toolkit';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { runEach } from '../../core/runEach.js';
import { runTransaction } from '../../core/transactions.js';
import { deleteExpiredDrops } from './drops.js';

const TILE_CONCURRENCY = 16;

// Skips from one userId to the next, so the cost does not grow with the tile's drop count.
async function hasEnoughMembers(transaction, tileDrops) {
  let lastUserId = '';
  for (let memberCount = 0; memberCount < MIN_TILE_MEMBER_COUNT; memberCount += 1) {
    const next = await transaction.get(tileDrops.orderBy('userId').startAfter(lastUserId).limit(1));
    if (next.empty) return false;
    lastUserId = next.docs[0].get('userId');
  }
  return true;
}

/** Returns the tile's non-zero counts as of one instant, or null if it must stay hidden. */
function countVisibleDrops(context, tileId) {
  const tileDrops = context.collections.feelingDrops.where('tileId', '==', tileId);

  async function readCounts(transaction) {
    if (!(await hasEnoughMembers(transaction, tileDrops))) return null;
    const entries = await pMap(FEELINGS, async (feeling) => {
      const result = await transaction.get(tileDrops.where('feeling', '==', feeling).count());
      return [feeling, result.data().count];
    });
    return Object.fromEntries(entries.filter(([, count]) => count > 0));
  }

  return context.db.runTransaction(readCounts, { readOnly: true });
}

function writeRegion(context, transaction, regionRef, tiles) {
  const isEmpty = Object.keys(tiles).length === 0;
  if (isEmpty) transaction.delete(regionRef);
  else transaction.set(regionRef, { tiles });

  transaction.set(
    context.collections.mapSummaries.doc('world'),
    { regions: { [regionRef.id]: isEmpty ? FieldValue.delete() : summarizeTiles(tiles) } },
    { mergeFields: [new FieldPath('regions', regionRef.id)] },
  );
}

async function publishRegion(context, regionId, markers) {
  const tileCounts = await pMap(markers, (marker) => countVisibleDrops(context, marker.id), {
    concurrency: TILE_CONCURRENCY,
  });

  await runTransaction(context, async (transaction) => {
    const [region, ...currentMarkers] = await transaction.getAll(
      context.collections.mapRegions.doc(regionId),
      ...markers.map((marker) => marker.ref),
    );
    const publishedTiles = region.get('tiles') ?? {};
    const tiles = { ...publishedTiles };

    currentMarkers.forEach((marker, index) => {
      // An overlapping run has already published newer counts.
      if (!marker.exists) return;
      if (tileCounts[index]) tiles[marker.id] = tileCounts[index];
      else delete tiles[marker.id];
      // A tile that changed while it was being counted stays dirty for the next run.
      if (marker.get('revision') === markers[index].get('revision')) transaction.delete(marker.ref);
    });

    // A write with no visible change would reveal activity on a hidden tile.
    if (!isDeepStrictEqual(tiles, publishedTiles)) {
      writeRegion(context, transaction, region.ref, tiles);
    }
  });
}

export async function aggregateMap(context) {
  await deleteExpiredDrops(context);

  const { docs } = await context.collections.dirtyTiles.get();
  const markersByRegionId = groupBy(docs, (marker) => getRegionId(getTileCenter(marker.id)));
  await runEach(Object.entries(markersByRegionId), ([regionId, markers]) =>
    publishRegion(context, regionId, markers),
  );
}
