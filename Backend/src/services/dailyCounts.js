import { getMemberDayId } from '@glowworm/domain/documentIds';
import { ErrorCode } from '@glowworm/domain/errorCodes';
import { countRemaining, DAILY_LIMITS } from '@glowworm/domain/limits';
import { getLocalDay } from '@glowworm/domain/time';
import { FieldValue } from 'firebase-admin/firestore';
import { ApiError } from '../core/errors.js';

/**
 * Locks today's counter. `consumeSlot()` spends one slot in `transaction` and returns what
 * remains.
 */
export async function getDailyQuota(context, transaction, user, counterName) {
  const localDay = getLocalDay(context.clock.now(), user.timezone);
  const countsRef = context.collections.dailyCounts.doc(getMemberDayId(user.id, localDay));
  const remaining = countRemaining((await transaction.get(countsRef)).data(), counterName);

  function consumeSlot() {
    if (remaining === 0) {
      const message = `The limit is ${DAILY_LIMITS[counterName]} ${counterName} per day.`;
      throw new ApiError(ErrorCode.LIMIT_REACHED, message, { remaining });
    }
    transaction.set(
      countsRef,
      { userId: user.id, localDay, [counterName]: FieldValue.increment(1) },
      { merge: true },
    );
    return remaining - 1;
  }

  return { remaining, consumeSlot };
}
