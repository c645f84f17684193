import { invokeCallable } from '@glowworm/backend/src/api/callables.js';
import { setRole } from '@glowworm/backend/src/services/moderation/roles.js';
import { computeKeyedHash } from '@glowworm/backend/src/services/signIn/keyedHash.js';
import { findOrCreateUserId } from '@glowworm/backend/src/services/signIn/signIn.js';
import { randomUUID } from 'node:crypto';

/** Calls the callables in-process, as the signed-in user `userId`. */
export function createClient(context, userId) {
  const auth = { uid: userId, token: { firebase: { sign_in_provider: 'custom' } } };
  const call = (name, data) => invokeCallable(context, name, { auth, data });
  return {
    id: userId,
    call,
    async createPulse(text = 'Still awake.') {
      return (await call('createPulse', { id: randomUUID(), text })).id;
    },
    async createReply(pulseId, text = 'Here too.') {
      return (await call('createReply', { id: randomUUID(), pulseId, text })).id;
    },
    fileReport: (targetType, targetId, reason = 'spam') =>
      call('report', { targetType, targetId, reason }),
  };
}

/** Creates the account that signing in with `email` would. A null `handle` is left unclaimed. */
export async function registerMember(context, { email, handle, timezone = 'UTC', role }) {
  const userId = await findOrCreateUserId(context, computeKeyedHash(context, 'address', email));
  const client = createClient(context, userId);
  if (handle) await client.call('claimHandle', { handle, timezone });
  if (role) await setRole(context, handle, role);
  return { ...client, email, handle };
}
