import { markTilesDirty } from '../map/drops.js';
import { withdrawReports } from '../moderation/queue.js';
import { subtractReactions, subtractReplies } from '../pulseCounts.js';
import { deleteAddressRecords } from '../signIn/signIn.js';

const POST_FIELDS = ['id', 'text', 'status', 'removalReason', 'createdAt'];

/**
 * Every field outside `users` that stores a user id. Deletion and export both work from it.
 *
 * - `exportedFields` marks the member's own data. Entries without it are other people's data that
 *   points at the member, or copies of what the user document says, and are never exported.
 * - `repair` corrects other people's counts as the documents are deleted.
 *
 * Deletion runs in list order. Posts come first: once they are gone, nothing new can attach to them.
 */
export const USER_DATA = [
  {
    collection: 'pulses',
    field: 'authorId',
    exportedFields: [...POST_FIELDS, 'reactionCounts', 'replyCount'],
  },
  { collection: 'replies', field: 'pulseAuthorId' },
  {
    collection: 'replies',
    field: 'authorId',
    exportedFields: [...POST_FIELDS, 'pulseId'],
    repair: subtractReplies,
  },
  { collection: 'reactions', field: 'pulseAuthorId' },
  {
    collection: 'reactions',
    field: 'userId',
    exportedFields: ['pulseId', 'feeling', 'createdAt'],
    repair: subtractReactions,
  },
  {
    collection: 'notifications',
    field: 'userId',
    exportedFields: ['pulseId', 'replyId', 'replyAuthorHandle', 'replyText', 'read', 'createdAt'],
  },
  { collection: 'notifications', field: 'replyAuthorId' },
  { collection: 'moderationQueue', field: 'authorId' },
  { collection: 'moderationQueue', field: 'parentPulse.authorId' },
  { collection: 'reports', field: 'targetAuthorId' },
  { collection: 'reports', field: 'parentPulse.authorId' },
  {
    collection: 'reports',
    field: 'reporterId',
    exportedFields: ['targetType', 'targetId', 'reason', 'state', 'createdAt'],
    repair: withdrawReports,
  },
  {
    collection: 'feelingDrops',
    field: 'userId',
    exportedFields: ['tileId', 'feeling', 'createdAt'],
    repair: markTilesDirty,
  },
  { collection: 'blocks', field: 'userId', exportedFields: ['blockedHandle', 'createdAt'] },
  { collection: 'blocks', field: 'blockedUserId' },
  {
    collection: 'checkIns',
    field: 'userId',
    exportedFields: ['localDay', 'utcOffsetMinutes', 'createdAt'],
  },
  {
    collection: 'dailyCounts',
    field: 'userId',
    exportedFields: ['localDay', 'pulses', 'replies', 'reports'],
  },
  { collection: 'suspensions', field: 'userId' },
  { collection: 'handles', field: 'userId' },
  {
    collection: 'signInIdentities',
    field: 'userId',
    exportedFields: ['addressHash', 'createdAt'],
    repair: deleteAddressRecords,
  },
];

/** Everything attached to a pulse id. The repairs apply to a removed pulse, whose row remains. */
export const PULSE_DATA = [
  { collection: 'replies', field: 'pulseId', repair: subtractReplies },
  { collection: 'reactions', field: 'pulseId', repair: subtractReactions },
  { collection: 'notifications', field: 'pulseId' },
  { collection: 'moderationQueue', field: 'parentPulse.id' },
  { collection: 'reports', field: 'parentPulse.id' },
];

export function queryOwnedData(context, { collection, field }, ownerId) {
  return context.collections[collection].where(field, '==', ownerId);
}
