import { computeKeyedHash } from '@glowworm/backend/src/services/signIn/keyedHash.js';
import { getRollCall } from '@glowworm/domain/rollCall';
import { createClient } from '../../dev/seed/members.js';
import { LONDON_TILE_ID } from './colony.js';

/**
 * Creates a member who has used every feature, and whom others point at in every way.
 * `identifiers` is all that must not survive the member's deletion.
 */
export async function createActiveMember({ context, ...colony }) {
  const [member, friend, stranger, blocker] = await colony.createMembers(4);
  const moderator = await colony.createModerator();

  const pulseId = await member.createPulse('A pulse that will be deleted.');
  const friendPulseId = await friend.createPulse('A pulse that stays.');
  const replyId = await member.createReply(friendPulseId, 'A reply that will be deleted.');
  const friendReplyId = await friend.createReply(pulseId);
  await stranger.createReply(friendPulseId, 'A reply that stays.');

  await member.call('react', { pulseId: friendPulseId, feeling: 'sad' });
  await stranger.call('react', { pulseId: friendPulseId, feeling: 'calm' });
  await friend.call('react', { pulseId, feeling: 'calm' });

  await member.fileReport('pulse', friendPulseId);
  await stranger.fileReport('pulse', pulseId, 'self_harm');
  await stranger.fileReport('reply', replyId);
  await stranger.fileReport('reply', friendReplyId);
  await member.call('setBlock', { handle: moderator.handle, blocked: true });
  await blocker.call('setBlock', { handle: member.handle, blocked: true });

  await colony.dropFeelings(LONDON_TILE_ID, ['calm', 'calm', 'calm']);
  await member.call('dropFeeling', { tileId: LONDON_TILE_ID, feeling: 'sad' });
  await member.call('updateSettings', { pushEndpoint: 'local:phone' });
  await member.call('requestSignInCode', { email: member.email, adult: true });

  // Late in a second, so that the elected publisher barely waits.
  const checkInTime = getRollCall(context.clock.now(), 'UTC').nextOpensAt + 990;
  await createClient({ ...context, clock: { now: () => checkInTime } }, member.id).call(
    'rollCallCheckIn',
  );
  await moderator.call('setSuspension', { handle: member.handle, term: 'week' });

  const addressHash = computeKeyedHash(context, 'address', member.email);
  const identifiers = [member.id, member.handle, addressHash, pulseId, replyId, 'will be deleted'];
  return { member, friend, stranger, blocker, pulseId, friendPulseId, identifiers };
}
