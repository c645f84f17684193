import { MINUTE_MS, SECOND_MS, toLocalDateTime } from './time.js';

export const ROLL_CALL_DURATION_MS = MINUTE_MS;
const NETWORK_GRACE_MS = 5 * SECOND_MS;
const OPENING_TIME = { hour: 21, minute: 0, second: 0, millisecond: 0 };

function getPhase(nowMs, opensAt, closesAt) {
  if (nowMs < opensAt) return 'upcoming';
  return nowMs < closesAt ? 'open' : 'closed';
}

/** Describes the Roll Call of the local day that `nowMs` falls on. */
export function getRollCall(nowMs, timezone) {
  const opening = toLocalDateTime(nowMs, timezone).set(OPENING_TIME);
  const localDay = opening.toISODate();
  const opensAt = opening.toMillis();
  const closesAt = opensAt + ROLL_CALL_DURATION_MS;
  return {
    id: `${localDay}_${opening.offset}`,
    localDay,
    utcOffsetMinutes: opening.offset,
    closesAt,
    phase: getPhase(nowMs, opensAt, closesAt),
    acceptsCheckIn: nowMs >= opensAt && nowMs < closesAt + NETWORK_GRACE_MS,
    nextOpensAt: nowMs < opensAt ? opensAt : opening.plus({ days: 1 }).toMillis(),
  };
}
