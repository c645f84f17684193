import { isPermanentSuspension } from '@glowworm/domain/moderation';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@glowworm/domain/time';

export const REASON_LABELS = { spam: 'spam', hate: 'hate', self_harm: 'self-harm', other: 'other' };

// Created once, because Hermes builds each formatter through a native call.
const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');
const dateFormatsByTimezone = new Map();

export function formatNumber(value) {
  return NUMBER_FORMAT.format(value);
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatReplyCount(count) {
  return formatCount(count, 'reply', 'replies');
}

export function formatDuration(durationMs) {
  if (durationMs >= DAY_MS) return formatCount(Math.floor(durationMs / DAY_MS), 'day');
  if (durationMs >= HOUR_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
}

export function formatTimeAgo(ageMs) {
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}

/** Returns HH:MM:SS. */
export function formatCountdown(durationMs) {
  return [
    durationMs / HOUR_MS,
    (durationMs % HOUR_MS) / MINUTE_MS,
    (durationMs % MINUTE_MS) / SECOND_MS,
  ]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

export function formatDate(epochMs, timeZone) {
  if (!dateFormatsByTimezone.has(timeZone)) {
    const options = { day: 'numeric', month: 'long', year: 'numeric', timeZone };
    dateFormatsByTimezone.set(timeZone, new Intl.DateTimeFormat('en-GB', options));
  }
  return dateFormatsByTimezone.get(timeZone).format(epochMs);
}

export function describeSuspension(untilMs, timezone) {
  return isPermanentSuspension(untilMs)
    ? 'Your handle is suspended for good.'
    : `Your handle is suspended until ${formatDate(untilMs, timezone)}.`;
}
