export const getReactionId = (pulseId, userId) => `${pulseId}_${userId}`;

/** The id of a member's `dailyCounts` and `checkIns` documents. */
export const getMemberDayId = (userId, localDay) => `${userId}_${localDay}`;
