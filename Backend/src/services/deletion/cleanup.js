import { DAILY_RECORD_RETENTION_MS } from '@glowworm/domain/limits';
import { DAY_MS, getLocalDay } from '@glowworm/domain/time';
import pMap from 'p-map';
import { deleteMatching } from '../../core/bulkDelete.js';
import { deleteAccountIf } from './accountDeletion.js';
import { deleteAuthUser } from './pendingDeletions.js';

const UNCLAIMED_ACCOUNT_LIFETIME_MS = DAY_MS;
const AUTH_PAGE_SIZE = 1000;
const AUTH_CHECK_CONCURRENCY = 50;

export async function deleteExpiredRecords(context) {
  const { collections } = context;
  const now = new Date(context.clock.now());
  const lastExpiredDay = getLocalDay(now.getTime() - DAILY_RECORD_RETENTION_MS, 'UTC');
  const queries = [
    collections.signInChallenges.where('expiresAt', '<=', now),
    collections.rateLimits.where('expiresAt', '<=', now),
    collections.rollCallLeases.where('expiresAt', '<=', now),
    collections.suspensions.where('until', '<=', now),
    collections.dailyCounts.where('localDay', '<=', lastExpiredDay),
    collections.checkIns.where('localDay', '<=', lastExpiredDay),
  ];
  for (const query of queries) await deleteMatching(context, query);
}

export async function deleteUnclaimedAccounts(context) {
  const users = await context.collections.users
    .where('handle', '==', null)
    .where('createdAt', '<=', new Date(context.clock.now() - UNCLAIMED_ACCOUNT_LIFETIME_MS))
    .get();
  for (const { id } of users.docs) {
    await deleteAccountIf(context, id, (user) => user.handle === null);
  }
}

/** Signing in with a custom token that was issued before a deletion re-creates the Auth user. */
export async function deleteOrphanedAuthUsers(context) {
  async function deleteIfOrphaned({ uid }) {
    const user = await context.collections.users.doc(uid).get();
    if (!user.exists) await deleteAuthUser(context, uid);
  }

  let pageToken;
  do {
    const page = await context.auth.listUsers(AUTH_PAGE_SIZE, pageToken);
    await pMap(page.users, deleteIfOrphaned, { concurrency: AUTH_CHECK_CONCURRENCY });
    pageToken = page.pageToken;
  } while (pageToken);
}
