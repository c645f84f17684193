import { ErrorCode } from '@glowworm/domain/errorCodes';
import { isSuspended } from '@glowworm/domain/moderation';
import { ApiError } from './errors.js';
import { runTransaction } from './transactions.js';

/**
 * Runs `operation(transaction, user)` with the caller's user document locked. Closing an account
 * deletes that document, so no write by the account can commit afterwards.
 */
export function runAsUser(context, caller, operation) {
  return runTransaction(context, async (transaction) => {
    const snapshot = await transaction.get(context.collections.users.doc(caller.userId));
    if (!snapshot.exists) throw new ApiError(ErrorCode.NOT_ALLOWED, 'The account does not exist.');
    return operation(transaction, { ...snapshot.data(), id: snapshot.id, ref: snapshot.ref });
  });
}

/** Returns the error for a `user` that is missing or has no handle, or else null. */
export function findMemberRefusal(user) {
  return user?.handle
    ? null
    : new ApiError(ErrorCode.NOT_ALLOWED, 'The call needs an account with a handle.');
}

export function runAsMember(context, caller, operation) {
  return runAsUser(context, caller, (transaction, user) => {
    const refusal = findMemberRefusal(user);
    if (refusal) throw refusal;
    return operation(transaction, user);
  });
}

export function runAsModerator(context, caller, operation) {
  return runAsMember(context, caller, (transaction, user) => {
    if (user.role !== 'moderator') {
      throw new ApiError(ErrorCode.NOT_ALLOWED, 'The call needs role "moderator".');
    }
    if (isSuspended(user.suspendedUntil?.toMillis(), context.clock.now())) {
      throw new ApiError(ErrorCode.NOT_ALLOWED, 'A suspended moderator cannot moderate.');
    }
    return operation(transaction, user);
  });
}

export function assertNotSuspended(user, nowMs) {
  if (!isSuspended(user.suspendedUntil?.toMillis(), nowMs)) return;
  const until = user.suspendedUntil.toDate().toISOString();
  throw new ApiError(ErrorCode.SUSPENDED, `The account is suspended until ${until}.`, { until });
}
