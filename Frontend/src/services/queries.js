// Every query that the app makes. `key` names the result in the store. A query without a `limit`
// is paged by `useLiveList`.
import { FEED_WINDOW_MS, MAX_BLOCK_COUNT, PAGE_SIZE } from '@glowworm/domain/limits';
import { MAX_REGIONS_PER_QUERY } from '@glowworm/domain/mapRegions';

export const FEED_KEY = 'feed';
export const BLOCKS_KEY = 'blocks';

const NEWEST_FIRST = { sortFields: ['createdAt'], direction: 'desc' };
const IS_VISIBLE = ['status', '==', 'visible'];

export const queries = {
  getFeed: ({ now }) => ({
    key: FEED_KEY,
    collection: 'pulses',
    filters: [IS_VISIBLE, ['createdAt', '>', now - FEED_WINDOW_MS]],
    ...NEWEST_FIRST,
  }),
  getOwnPulses: ({ userId, limit }) => ({
    key: `ownPulses:${limit ?? 'all'}`,
    collection: 'pulses',
    filters: [
      ['authorId', '==', userId],
      ['status', 'in', ['visible', 'hidden']],
    ],
    ...NEWEST_FIRST,
    limit,
  }),
  getRemovedPulses: ({ userId }) => getOwnPostsByStatus('pulses', userId, 'removed'),
  getRemovedReplies: ({ userId }) => getOwnPostsByStatus('replies', userId, 'removed'),
  getHiddenReplies: ({ userId }) => getOwnPostsByStatus('replies', userId, 'hidden'),
  getReplies: ({ pulseId, since = 0 }) => ({
    key: `replies:${pulseId}`,
    collection: 'replies',
    filters: [['pulseId', '==', pulseId], IS_VISIBLE, ['createdAt', '>=', since]],
    sortFields: ['createdAt'],
    direction: 'asc',
  }),
  getNotifications: ({ userId }) => ({
    key: 'notifications',
    collection: 'notifications',
    filters: [['userId', '==', userId]],
    ...NEWEST_FIRST,
  }),
  getUnreadNotifications: ({ userId }) => getLatestNotificationByFlag(userId, 'read', false),
  getPushedNotifications: ({ userId }) => getLatestNotificationByFlag(userId, 'pushed', true),
  getBlocks: ({ userId }) => ({
    key: BLOCKS_KEY,
    collection: 'blocks',
    filters: [['userId', '==', userId]],
    limit: MAX_BLOCK_COUNT,
  }),
  getLastDrop: ({ userId }) => ({
    key: 'lastDrop',
    collection: 'feelingDrops',
    filters: [['userId', '==', userId]],
    ...NEWEST_FIRST,
    limit: 1,
  }),
  getMapRegions: ({ regionIds }) => ({
    key: 'mapRegions',
    collection: 'mapRegions',
    filters: [['id', 'in', regionIds]],
    limit: MAX_REGIONS_PER_QUERY,
  }),
  getModerationQueue: ({ limit } = {}) => ({
    key: `moderationQueue:${limit ?? 'all'}`,
    collection: 'moderationQueue',
    sortFields: ['priority', 'createdAt'],
    direction: 'asc',
    limit,
  }),
  getSuspensions: () => ({
    key: 'suspensions',
    collection: 'suspensions',
    sortFields: ['until'],
    direction: 'asc',
  }),
};

function getOwnPostsByStatus(collection, userId, status) {
  return {
    key: `${collection}:${status}`,
    collection,
    filters: [
      ['authorId', '==', userId],
      ['status', '==', status],
    ],
    ...NEWEST_FIRST,
    limit: PAGE_SIZE,
  };
}

function getLatestNotificationByFlag(userId, flagName, flagValue) {
  return {
    key: `notifications:${flagName}`,
    collection: 'notifications',
    filters: [
      ['userId', '==', userId],
      [flagName, '==', flagValue],
    ],
    ...NEWEST_FIRST,
    limit: 1,
  };
}
