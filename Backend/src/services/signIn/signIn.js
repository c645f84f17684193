import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../core/transactions.js';
import { sendChallenge, verifyChallenge } from './challenges.js';

export function findOrCreateUserId(context, addressHash) {
  const { signInIdentities, users } = context.collections;
  return runTransaction(context, async (transaction) => {
    const identity = await transaction.get(signInIdentities.doc(addressHash));
    if (identity.exists) {
      // An identity can briefly outlive its user while a deletion is in progress.
      const user = await transaction.get(users.doc(identity.get('userId')));
      if (user.exists) return user.id;
    }

    const userId = randomUUID();
    const createdAt = new Date(context.clock.now());
    transaction.set(identity.ref, { userId, addressHash, createdAt });
    transaction.create(users.doc(userId), createUserRecord(createdAt));
    return userId;
  });
}

function createUserRecord(createdAt) {
  return {
    handle: null,
    birthYearVerified: true,
    role: 'member',
    timezone: 'UTC',
    pushEndpoint: null,
    notifyReplies: true,
    suspendedUntil: null,
    isHelpOfferPending: false,
    lastPushAt: null,
    lastDropId: null,
    createdAt,
  };
}

// The server creates it, because the project has client sign-up turned off.
async function createAuthUser(context, userId) {
  try {
    await context.auth.createUser({ uid: userId });
  } catch (error) {
    if (error.code !== 'auth/uid-already-exists') throw error;
  }
}

export async function requestSignInCode(context, { ipAddress }, { email }) {
  return { challengeId: await sendChallenge(context, { purpose: 'signIn', email, ipAddress }) };
}

export async function confirmSignInCode(context, caller, { challengeId, code }) {
  const addressHash = await verifyChallenge(context, { purpose: 'signIn', challengeId, code });
  const userId = await findOrCreateUserId(context, addressHash);
  await createAuthUser(context, userId);
  return { token: await context.auth.createCustomToken(userId) };
}

/** Deletes the records that are keyed by the address hashes of `identities`. */
export async function deleteAddressRecords({ collections }, transaction, identities) {
  for (const { addressHash } of identities) {
    const challenges = await collections.signInChallenges
      .where('addressHash', '==', addressHash)
      .get();
    challenges.forEach((challenge) => transaction.delete(challenge.ref));
    transaction.delete(collections.rateLimits.doc(addressHash));
  }
}
