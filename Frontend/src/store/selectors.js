export const selectUserId = (state) => state.session.userId;

export const selectProfilePath = (state) => state.session.userId && `users/${state.session.userId}`;

/** Survives a denied listener: only `syncSettings` may conclude that the account is gone. */
export const selectProfile = (state) => state.cache[selectProfilePath(state)]?.data;

export const selectHandle = (state) => selectProfile(state)?.handle;

export const selectTimezone = (state) => selectProfile(state)?.timezone ?? 'UTC';

export const selectIsModerator = (state) => selectProfile(state)?.role === 'moderator';

export const selectIsForeground = (state) => state.device.isForeground;

export const selectIsMotionReduced = (state) => state.device.isMotionReduced;

export const selectIsOffline = ({ device }) =>
  !device.isConnected || device.stalledListenerCount > 0;

export const selectCanSync = ({ device, session }) =>
  session.userId !== null && !session.isDeleting && device.isForeground && device.isConnected;
