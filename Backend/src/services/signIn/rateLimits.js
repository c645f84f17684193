import { ErrorCode } from '@glowworm/domain/errorCodes';
import { HOUR_MS } from '@glowworm/domain/time';
import { ApiError } from '../../core/errors.js';
import { runTransaction } from '../../core/transactions.js';

/** Records one request against every `{ key, maxPerHour }`, or against none if one is used up. */
export function consumeRateLimits(context, limits) {
  return runTransaction(context, async (transaction) => {
    const now = context.clock.now();
    const refs = limits.map(({ key }) => context.collections.rateLimits.doc(key));
    const snapshots = await transaction.getAll(...refs);

    limits.forEach(({ maxPerHour }, index) => {
      const requestTimes = snapshots[index].get('requestTimes') ?? [];
      const recentTimes = requestTimes.filter((time) => time > now - HOUR_MS);
      if (recentTimes.length >= maxPerHour) {
        throw new ApiError(ErrorCode.RATE_LIMITED, `The limit is ${maxPerHour} codes per hour.`);
      }
      transaction.set(refs[index], {
        requestTimes: [...recentTimes, now],
        expiresAt: new Date(now + HOUR_MS),
      });
    });
  });
}

export function refundRateLimit(context, key) {
  return runTransaction(context, async (transaction) => {
    const snapshot = await transaction.get(context.collections.rateLimits.doc(key));
    if (!snapshot.exists) return;
    transaction.update(snapshot.ref, { requestTimes: snapshot.get('requestTimes').slice(0, -1) });
  });
}
