import { DAY_MS } from './time.js';

export const REPORT_REASONS = ['spam', 'hate', 'self_harm', 'other'];
export const AUTO_HIDE_REPORT_COUNT = 3;
export const SUSPENSION_DURATION_MS = 7 * DAY_MS;
export const PERMANENT_SUSPENSION_END_MS = Date.UTC(9999, 0, 1, 12);

export function isSuspended(suspendedUntilMs, nowMs) {
  return (suspendedUntilMs ?? 0) > nowMs;
}

export function isPermanentSuspension(suspendedUntilMs) {
  return suspendedUntilMs >= PERMANENT_SUSPENSION_END_MS;
}
