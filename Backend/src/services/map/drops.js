import { randomUUID } from 'node:crypto';
import { DROP_LIFETIME_MS, DROP_REPLACEMENT_MS } from '@glowworm/domain/feelingsMap';
import { deleteMatching } from '../../core/bulkDelete.js';
import { assertNotSuspended, runAsMember } from '../../core/callers.js';

/** Queues the tiles of `drops` for the next aggregation. */
export function markTilesDirty(context, transaction, drops) {
  for (const tileId of new Set(drops.map((drop) => drop.tileId))) {
    transaction.set(context.collections.dirtyTiles.doc(tileId), { revision: randomUUID() });
  }
}

async function findReplaceableDrop(context, transaction, user, nowMs) {
  if (!user.lastDropId) return null;
  const drop = await transaction.get(context.collections.feelingDrops.doc(user.lastDropId));
  const isRecent = drop.exists && nowMs - drop.get('createdAt').toMillis() < DROP_REPLACEMENT_MS;
  return isRecent ? drop : null;
}

export function dropFeeling(context, caller, { tileId, feeling }) {
  return runAsMember(context, caller, async (transaction, user) => {
    const now = context.clock.now();
    assertNotSuspended(user, now);
    const replacedDrop = await findReplaceableDrop(context, transaction, user, now);

    const drop = { userId: user.id, tileId, feeling, createdAt: new Date(now) };
    if (replacedDrop) {
      transaction.set(replacedDrop.ref, drop);
      markTilesDirty(context, transaction, [drop, replacedDrop.data()]);
    } else {
      const dropRef = context.collections.feelingDrops.doc(randomUUID());
      transaction.create(dropRef, drop);
      transaction.update(user.ref, { lastDropId: dropRef.id });
      markTilesDirty(context, transaction, [drop]);
    }
    return { replaced: replacedDrop !== null };
  });
}

export function deleteExpiredDrops(context) {
  const cutoff = new Date(context.clock.now() - DROP_LIFETIME_MS);
  const expiredDrops = context.collections.feelingDrops.where('createdAt', '<=', cutoff);
  return deleteMatching(context, expiredDrops, markTilesDirty);
}
