// A deletion too large for one transaction is recorded first, so that it can be resumed.
import { deleteMatching } from '../../core/bulkDelete.js';
import { runEach } from '../../core/runEach.js';
import { PULSE_DATA, queryOwnedData, USER_DATA } from './dataOwnership.js';

async function deleteOwnedData(context, entries, ownerId) {
  for (const entry of entries) {
    await deleteMatching(context, queryOwnedData(context, entry, ownerId), entry.repair);
  }
}

/** `pulseId` is null when the whole account is being deleted. */
export function getDeletionRef(context, { userId, pulseId }) {
  return context.collections.pendingDeletions.doc(`${userId}_${pulseId ?? 'account'}`);
}

export function recordDeletion(context, transaction, { userId, pulseId = null }) {
  const deletion = { userId, pulseId };
  transaction.set(getDeletionRef(context, deletion), deletion);
  return deletion;
}

export function deletePulseData(context, pulseId) {
  return deleteOwnedData(context, PULSE_DATA, pulseId);
}

/** Idempotent, and safe to run while another call works on the same deletion. */
export async function completeDeletion(context, deletion) {
  if (deletion.pulseId) {
    await deletePulseData(context, deletion.pulseId);
    await getDeletionRef(context, deletion).delete();
    return;
  }
  const { userId } = deletion;
  await deleteOwnedData(context, USER_DATA, userId);
  await deleteAuthUser(context, userId);
  await deleteMatching(context, context.collections.pendingDeletions.where('userId', '==', userId));
}

export async function deleteAuthUser(context, userId) {
  try {
    await context.auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

export async function resumeDeletions(context) {
  const deletions = await context.collections.pendingDeletions.get();
  await runEach(deletions.docs, (deletion) => completeDeletion(context, deletion.data()));
}
