import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@glowworm/domain/time';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { deleteMatching } from '../../core/bulkDelete.js';
import { runTransaction } from '../../core/transactions.js';

const SHARD_COUNT = 64;
// Longer than the grace period plus a callable's timeout, so no check-in is still in flight.
const FINALIZATION_DELAY_MS = 2 * MINUTE_MS;

const getExpiry = (rollCall) => new Date(rollCall.closesAt + FINALIZATION_DELAY_MS);

async function acquirePublishLease(context, rollCall, epochSecond) {
  const leaseRef = context.collections.rollCallLeases.doc(`${rollCall.id}_${epochSecond}`);
  // Many instances can read one document at once, whereas their writes would queue.
  if ((await leaseRef.get()).exists) return false;
  try {
    await leaseRef.create({ expiresAt: getExpiry(rollCall) });
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

async function publishTotal(context, rollCallId) {
  const { rollCallShards, rollCallTotals } = context.collections;
  const shards = await rollCallShards.where('rollCallId', '==', rollCallId).get();
  const count = shards.docs.reduce((total, shard) => total + shard.get('count'), 0);

  await runTransaction(context, async (transaction) => {
    const total = await transaction.get(rollCallTotals.doc(rollCallId));
    // A slow publisher must not overwrite a later, higher sum.
    if (count > (total.get('count') ?? 0)) transaction.set(total.ref, { count });
  });
}

export function incrementShard(context, transaction, rollCall, count) {
  transaction.set(
    context.collections.rollCallShards.doc(`${randomInt(SHARD_COUNT)}_${rollCall.id}`),
    { rollCallId: rollCall.id, count: FieldValue.increment(count), expiresAt: getExpiry(rollCall) },
    { merge: true },
  );
}

/** One caller per second waits for that second to end, then publishes for all who came in it. */
export async function publishIfElected(context, rollCall) {
  const now = context.clock.now();
  if (!(await acquirePublishLease(context, rollCall, Math.floor(now / SECOND_MS)))) return;
  await sleep(SECOND_MS - (now % SECOND_MS));
  await publishTotal(context, rollCall.id);
}

/** Keeps totals exact even if an elected caller failed, then deletes the shards of ended calls. */
export async function finalizeRollCalls(context) {
  const { rollCallShards } = context.collections;
  const expiredShards = rollCallShards.where('expiresAt', '<=', new Date(context.clock.now()));
  const shards = await rollCallShards.get();
  for (const rollCallId of new Set(shards.docs.map((shard) => shard.get('rollCallId')))) {
    await publishTotal(context, rollCallId);
  }
  await deleteMatching(context, expiredShards);
}
