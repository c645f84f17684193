import { DateTime, IANAZone } from 'luxon';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function isValidTimezone(timezone) {
  return IANAZone.isValidZone(timezone);
}

export function toLocalDateTime(epochMs, timezone) {
  return DateTime.fromMillis(epochMs, { zone: timezone });
}

/** Returns the calendar date in `timezone` as YYYY-MM-DD. */
export function getLocalDay(epochMs, timezone) {
  return toLocalDateTime(epochMs, timezone).toISODate();
}
