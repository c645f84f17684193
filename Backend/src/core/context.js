export const COLLECTION_NAMES = [
  'blocks',
  'checkIns',
  'dailyCounts',
  'dirtyTiles',
  'feelingDrops',
  'handles',
  'mapRegions',
  'mapSummaries',
  'moderationQueue',
  'notifications',
  'pendingDeletions',
  'pulses',
  'rateLimits',
  'reactions',
  'replies',
  'reports',
  'rollCallLeases',
  'rollCallShards',
  'rollCallTotals',
  'signInChallenges',
  'signInIdentities',
  'suspensions',
  'users',
];

/**
 * Bundles everything that a service may use.
 *
 * - `clock.now()` returns epoch milliseconds.
 * - `mailer.send({ to, subject, text })` resolves once the mail server has accepted the message.
 * - `pushChannel.send(endpoint, message)` delivers one push. Null means no push delivery.
 * - `settings` is `{ addressSecret, callerCodeLimitPerHour, contactEmail }`.
 */
export function createContext({ db, auth, clock, mailer, pushChannel, settings }) {
  const collections = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, db.collection(name)]),
  );
  return { db, collections, auth, clock, mailer, pushChannel, settings };
}
