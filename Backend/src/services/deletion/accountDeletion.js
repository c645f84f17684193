import { ErrorCode } from '@glowworm/domain/errorCodes';
import { ApiError } from '../../core/errors.js';
import { runTransaction } from '../../core/transactions.js';
import { sendChallenge, verifyChallenge } from '../signIn/challenges.js';
import { completeDeletion, getDeletionRef, recordDeletion } from './pendingDeletions.js';

/**
 * Closes the account if `shouldClose(user)` is true, then deletes its data. Also resumes a deletion
 * that was interrupted. Returns whether there was anything to delete.
 */
export async function deleteAccountIf(context, userId, shouldClose) {
  const deletion = await runTransaction(context, async (transaction) => {
    const [user, pendingDeletion] = await transaction.getAll(
      context.collections.users.doc(userId),
      getDeletionRef(context, { userId }),
    );
    if (!user.exists) return pendingDeletion.data();
    if (!shouldClose(user.data())) return undefined;

    transaction.delete(user.ref);
    return recordDeletion(context, transaction, { userId });
  });

  if (!deletion) return false;
  await completeDeletion(context, deletion);
  return true;
}

export async function deleteAccount(context, caller, { handle = null }) {
  const wasDeleted = await deleteAccountIf(context, caller.userId, (user) => {
    if (user.handle === handle) return true;
    throw new ApiError(ErrorCode.INVALID_INPUT, "handle does not match the caller's handle.");
  });
  if (!wasDeleted) throw new ApiError(ErrorCode.NOT_ALLOWED, 'The account does not exist.');
}

export function requestDeletionCode(context, { email, ipAddress }) {
  return sendChallenge(context, { purpose: 'deletion', email, ipAddress });
}

/** Returns whether the address had an account. */
export async function deleteAccountByCode(context, { challengeId, code }) {
  const addressHash = await verifyChallenge(context, { purpose: 'deletion', challengeId, code });
  const identity = await context.collections.signInIdentities.doc(addressHash).get();
  return identity.exists && deleteAccountIf(context, identity.get('userId'), () => true);
}
