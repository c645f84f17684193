import { ErrorCode } from '@glowworm/domain/errorCodes';
import { getDeviceTimezone } from '../services/device';
import { getErrorCode } from '../utils/errorMessages';
import { selectIsOffline, selectUserId } from './selectors';
import { clockSynced } from './slices/deviceSlice';
import {
  deletionFailed,
  deletionStarted,
  sessionEnded,
  sessionStarted,
} from './slices/sessionSlice';

export function applyAuthState(userId) {
  return (dispatch, getState, services) => {
    const previousUserId = selectUserId(getState());
    if (previousUserId && previousUserId !== userId) {
      dispatch(sessionEnded());
      services.pushChannel?.unregister();
      services.exportFile.remove?.();
    }
    if (userId) dispatch(sessionStarted(userId));
  };
}

/** Sends the time zone and learns the server's clock. Resolves to whether the server answered. */
export function syncSettings() {
  return async (dispatch, getState, services) => {
    try {
      const { now } = await services.callFunction('updateSettings', {
        timezone: getDeviceTimezone(),
      });
      // Not the request's midpoint, which a cold start would skew. This errs late, never early.
      dispatch(clockSynced(Date.parse(now) - Date.now()));
      return true;
    } catch (error) {
      // A bare 403 from a proxy or from IAM has the same HTTPS code, but no details.
      const isAccountDeleted =
        error.code === 'functions/permission-denied' &&
        getErrorCode(error) === ErrorCode.NOT_ALLOWED;
      if (isAccountDeleted) await services.signOut();
      return isAccountDeleted;
    }
  };
}

export function signOut() {
  return async (dispatch, getState, services) => {
    if (services.pushChannel && !selectIsOffline(getState())) {
      // A failure must not keep someone signed in. `applyAuthState` unregisters the device anyway.
      await services.callFunction('updateSettings', { pushEndpoint: null }).catch(() => {});
    }
    await services.signOut();
  };
}

export function deleteAccount(handle) {
  return async (dispatch, getState, services) => {
    dispatch(deletionStarted());
    try {
      await services.callFunction('deleteAccount', handle ? { handle } : {});
    } catch (error) {
      dispatch(deletionFailed());
      throw error;
    }
    await services.signOut();
  };
}
