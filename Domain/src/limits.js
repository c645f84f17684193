import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

export const DAILY_LIMITS = { pulses: 5, replies: 20, reports: 20 };
export const FEED_WINDOW_MS = 48 * HOUR_MS;
export const PUSH_COLLAPSE_MS = 10 * MINUTE_MS;
export const DAILY_RECORD_RETENTION_MS = 3 * DAY_MS;
export const PAGE_SIZE = 20;
export const MAX_BLOCK_COUNT = 500;
export const MAX_NOTIFICATIONS_PER_CALL = 100;

/** `dailyCounts` is a member's record for one local day, or nullish before the first write. */
export function countRemaining(dailyCounts, counterName) {
  return Math.max(0, DAILY_LIMITS[counterName] - (dailyCounts?.[counterName] ?? 0));
}
