import { isSuspended } from '@glowworm/domain/moderation';
import { useSelector } from 'react-redux';
import { selectIsOffline, selectProfile } from '../store/selectors';
import { useNow } from './useNow';

/** Whether the member can post, reply, react and drop a feeling right now. */
export function useWriteAccess() {
  const isOffline = useSelector(selectIsOffline);
  const suspendedUntil = useSelector((state) => selectProfile(state)?.suspendedUntil);
  const hasSuspension = isSuspended(suspendedUntil, useNow());
  return { canWrite: !isOffline && !hasSuspension, isSuspended: hasSuspension, suspendedUntil };
}
