import { ErrorCode } from '@glowworm/domain/errorCodes';
import { isReservedHandle } from '@glowworm/domain/handles';
import { runAsUser } from '../core/callers.js';
import { ApiError } from '../core/errors.js';

// The prefix is needed because `__abc__` is a valid handle and an illegal document id.
function getHandleRef(context, handle) {
  return context.collections.handles.doc(`@${handle}`);
}

/** Returns the locked user snapshot of the member who holds `handle`. */
export async function getUserByHandle(context, transaction, handle) {
  const claim = await transaction.get(getHandleRef(context, handle));
  if (claim.exists) {
    const user = await transaction.get(context.collections.users.doc(claim.get('userId')));
    if (user.exists) return user;
  }
  throw new ApiError(ErrorCode.NOT_FOUND, `No member has handle "${handle}".`);
}

export function claimHandle(context, caller, { handle, timezone }) {
  return runAsUser(context, caller, async (transaction, user) => {
    if (user.handle) throw new ApiError(ErrorCode.NOT_ALLOWED, 'The account already has a handle.');

    const claim = await transaction.get(getHandleRef(context, handle));
    if (claim.exists || isReservedHandle(handle)) {
      throw new ApiError(ErrorCode.HANDLE_TAKEN, `handle "${handle}" is taken.`);
    }
    transaction.create(claim.ref, { userId: user.id });
    transaction.update(user.ref, { handle, timezone });
    return { handle };
  });
}
