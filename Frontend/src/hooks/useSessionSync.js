import { SECOND_MS } from '@glowworm/domain/time';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { getDeviceTimezone } from '../services/device';
import { selectCanSync, selectProfile, selectProfilePath } from '../store/selectors';
import { applyAuthState, syncSettings } from '../store/sessionThunks';
import { useLiveDocument } from './useLiveData';
import { useNow } from './useNow';

const SYNC_RETRY_MS = 15 * SECOND_MS;

function useDeviceTimezone() {
  // Re-reads each minute, since a phone can change zone while the app stays open.
  useNow();
  return getDeviceTimezone();
}

function useSettingsSync() {
  const dispatch = useDispatch();
  const canSync = useSelector(selectCanSync);
  const timezone = useDeviceTimezone();
  // A missing or denied profile suggests a deletion from another device, which the sync confirms.
  const isProfileMissing = useSelector((state) => selectProfile(state) === null);
  const denialCount = useSelector(
    (state) => state.cache[selectProfilePath(state)]?.denialCount ?? 0,
  );

  useEffect(() => {
    if (!canSync) return undefined;
    const timer = setInterval(attemptSync, SYNC_RETRY_MS);
    async function attemptSync() {
      if (await dispatch(syncSettings())) clearInterval(timer);
    }
    attemptSync();
    return () => clearInterval(timer);
  }, [canSync, denialCount, dispatch, isProfileMissing, timezone]);
}

export function useSessionSync() {
  const dispatch = useDispatch();
  const { watchUserId } = useServices();
  useEffect(
    () => watchUserId((userId) => dispatch(applyAuthState(userId))),
    [dispatch, watchUserId],
  );
  useLiveDocument(useSelector(selectProfilePath));
  useSettingsSync();
}
