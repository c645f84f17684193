import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { getMemberDayId } from '@glowworm/domain/documentIds';
import { ErrorCode } from '@glowworm/domain/errorCodes';
import { getRollCall } from '@glowworm/domain/rollCall';
import { MINUTE_MS, SECOND_MS } from '@glowworm/domain/time';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { deleteMatching } from '../core/bulkDelete.js';
import { runAsMember } from '../core/callers.js';
import { ApiError } from '../core/errors.js';
import { runTransaction } from '../core/transactions.js';

const SHARD_COUNT = 64;
// Longer than the grace period plus a callable's timeout, so no check-in is still in flight.
const FINALIZATION_DELAY_MS = 2 * MINUTE_MS;

// Spares Firestore all but one attempt per instance at each lease.
const lastLeaseIdByOffset = new Map();

async function acquirePublishLease(context, rollCall, epochSecond) {
  const leaseId = `${rollCall.id}_${epochSecond}`;
  if (lastLeaseIdByOffset.get(rollCall.utcOffsetMinutes) === leaseId) return false;
  lastLeaseIdByOffset.set(rollCall.utcOffsetMinutes, leaseId);

  try {
    const expiresAt = new Date(rollCall.closesAt + FINALIZATION_DELAY_MS);
    await context.collections.rollCallLeases.doc(leaseId).create({ expiresAt });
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

/** One caller per second waits for that second to end, then publishes for all who came in it. */
async function publishIfElected(context, rollCall) {
  const now = context.clock.now();
  if (!(await acquirePublishLease(context, rollCall, Math.floor(now / SECOND_MS)))) return;
  await sleep(SECOND_MS - (now % SECOND_MS));
  await publishTotal(context, rollCall.id);
}

export async function recordCheckIn(context, caller) {
  const { checkIns, rollCallShards } = context.collections;
  const arrivedAt = context.clock.now();

  const rollCall = await runAsMember(context, caller, async (transaction, user) => {
    const current = getRollCall(arrivedAt, user.timezone);
    if (!current.acceptsCheckIn) {
      throw new ApiError(ErrorCode.WINDOW_CLOSED, `Roll Call is closed in ${user.timezone}.`);
    }
    const checkIn = await transaction.get(checkIns.doc(getMemberDayId(user.id, current.localDay)));
    if (checkIn.exists) return current;

    transaction.create(checkIn.ref, {
      userId: user.id,
      localDay: current.localDay,
      utcOffsetMinutes: current.utcOffsetMinutes,
      createdAt: new Date(arrivedAt),
    });
    transaction.set(
      rollCallShards.doc(`${randomInt(SHARD_COUNT)}_${current.id}`),
      {
        rollCallId: current.id,
        count: FieldValue.increment(1),
        expiresAt: new Date(current.closesAt + FINALIZATION_DELAY_MS),
      },
      { merge: true },
    );
    return current;
  });

  await publishIfElected(context, rollCall);
  return { localDay: rollCall.localDay };
}

/** Keeps totals exact even if an elected caller died, then deletes the shards of ended calls. */
export async function finalizeRollCalls(context) {
  const { rollCallShards } = context.collections;
  const expiredShards = rollCallShards.where('expiresAt', '<=', new Date(context.clock.now()));
  const shards = await rollCallShards.get();
  for (const rollCallId of new Set(shards.docs.map((shard) => shard.get('rollCallId')))) {
    await publishTotal(context, rollCallId);
  }
  await deleteMatching(context, expiredShards);
}
