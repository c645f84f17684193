import { GrpcStatus } from 'firebase-admin/firestore';

// The SDK's default of 5 fails some of a burst of writes by one member.
const MAX_CONTENTION_ATTEMPTS = 15;
const MAX_NOT_FOUND_ATTEMPTS = 5;

/**
 * Services read a pulse without locking it, or concurrent reactions would deadlock. If it is
 * deleted before the commit, the update fails with NOT_FOUND, and a retry sees that it is gone.
 */
export async function runTransaction(context, operation) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await context.db.runTransaction(operation, { maxAttempts: MAX_CONTENTION_ATTEMPTS });
    } catch (error) {
      if (error.code !== GrpcStatus.NOT_FOUND || attempt === MAX_NOT_FOUND_ATTEMPTS) throw error;
    }
  }
}
