// Check-ins that reach one instance together share a transaction and a single shard increment.
import { getMemberDayId } from '@glowworm/domain/documentIds';
import { ErrorCode } from '@glowworm/domain/errorCodes';
import { getRollCall } from '@glowworm/domain/rollCall';
import DataLoader from 'dataloader';
import { groupBy, uniqBy } from 'es-toolkit';
import { findMemberRefusal } from '../../core/callers.js';
import { ApiError } from '../../core/errors.js';
import { runTransaction } from '../../core/transactions.js';
import { incrementShard, publishIfElected } from './totals.js';

const BATCH_WINDOW_MS = 40;
const MAX_BATCH_SIZE = 100;

const batchersByContext = new WeakMap();

/** Returns `{ id, userId, arrivedAt, rollCall }`, or the error that refuses the request. */
function validateRequest({ userId, arrivedAt }, user) {
  const refusal = findMemberRefusal(user);
  if (refusal) return refusal;

  const rollCall = getRollCall(arrivedAt, user.timezone);
  if (!rollCall.acceptsCheckIn) {
    return new ApiError(ErrorCode.WINDOW_CLOSED, `Roll Call is closed in ${user.timezone}.`);
  }
  return { id: getMemberDayId(userId, rollCall.localDay), userId, arrivedAt, rollCall };
}

async function filterNewCheckIns(context, transaction, checkIns) {
  if (checkIns.length === 0) return [];
  const distinctCheckIns = uniqBy(checkIns, ({ id }) => id);
  const refs = distinctCheckIns.map(({ id }) => context.collections.checkIns.doc(id));
  const snapshots = await transaction.getAll(...refs);
  return distinctCheckIns.filter((checkIn, index) => !snapshots[index].exists);
}

function storeCheckIns(context, transaction, checkIns) {
  for (const { id, userId, arrivedAt, rollCall } of checkIns) {
    transaction.create(context.collections.checkIns.doc(id), {
      userId,
      localDay: rollCall.localDay,
      utcOffsetMinutes: rollCall.utcOffsetMinutes,
      createdAt: new Date(arrivedAt),
    });
  }
  incrementShard(context, transaction, checkIns[0].rollCall, checkIns.length);
}

/** Resolves to one error or `{ rollCall, isPublishCandidate }` per request. */
function commitBatch(context, requests) {
  const userRefs = requests.map(({ userId }) => context.collections.users.doc(userId));
  return runTransaction(context, async (transaction) => {
    const users = await transaction.getAll(...userRefs);
    const results = requests.map((request, index) => validateRequest(request, users[index].data()));
    const accepted = results.filter((result) => !(result instanceof Error));
    const newCheckIns = await filterNewCheckIns(context, transaction, accepted);

    const groups = Object.values(groupBy(newCheckIns, ({ rollCall }) => rollCall.id));
    for (const checkIns of groups) {
      storeCheckIns(context, transaction, checkIns);
      checkIns[0].isPublishCandidate = true;
    }
    return results;
  });
}

function getBatcher(context) {
  if (!batchersByContext.has(context)) {
    const batcher = new DataLoader((requests) => commitBatch(context, requests), {
      batchScheduleFn: (dispatch) => setTimeout(dispatch, BATCH_WINDOW_MS),
      maxBatchSize: MAX_BATCH_SIZE,
      cache: false,
    });
    batchersByContext.set(context, batcher);
  }
  return batchersByContext.get(context);
}

export async function recordCheckIn(context, { userId }) {
  const request = { userId, arrivedAt: context.clock.now() };
  const { rollCall, isPublishCandidate } = await getBatcher(context).load(request);
  if (isPublishCandidate) await publishIfElected(context, rollCall);
  return { localDay: rollCall.localDay };
}
