// The order is significant: it breaks ties.
export const FEELINGS = ['calm', 'tired', 'hopeful', 'sad', 'anxious'];

/** Returns the member's reaction after a tap: the same feeling again removes it. */
export function toggleFeeling(currentFeeling, tappedFeeling) {
  return currentFeeling === tappedFeeling ? null : tappedFeeling;
}

export function getTotalCount(counts) {
  return FEELINGS.reduce((total, feeling) => total + (counts[feeling] ?? 0), 0);
}

export function getDominantFeeling(counts) {
  return FEELINGS.reduce((dominant, feeling) =>
    (counts[feeling] ?? 0) > (counts[dominant] ?? 0) ? feeling : dominant,
  );
}

/** Adds per-feeling counts. The result has all five feelings. */
export function sumCounts(countsList) {
  return Object.fromEntries(
    FEELINGS.map((feeling) => [
      feeling,
      countsList.reduce((total, counts) => total + (counts[feeling] ?? 0), 0),
    ]),
  );
}
