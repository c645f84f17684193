import { DAY_MS, HOUR_MS, toLocalDateTime } from './time.js';

export const MIN_TILE_MEMBER_COUNT = 3;
export const DROP_LIFETIME_MS = DAY_MS;
export const DROP_REPLACEMENT_MS = HOUR_MS;

const NIGHT_START_HOUR = 19;
const NIGHT_END_HOUR = 6;
const MIN_OPACITY = 0.4;
const MAX_OPACITY = 0.9;
const MAX_OPACITY_COUNT = 60;

export function isNightTime(epochMs, timezone) {
  const { hour } = toLocalDateTime(epochMs, timezone);
  return hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
}

/** Logarithmic, so that a small town stays visible beside a city. */
export function getCountOpacity(dropCount) {
  const ratio =
    Math.log(dropCount / MIN_TILE_MEMBER_COUNT) /
    Math.log(MAX_OPACITY_COUNT / MIN_TILE_MEMBER_COUNT);
  return MIN_OPACITY + (MAX_OPACITY - MIN_OPACITY) * Math.min(1, ratio);
}
