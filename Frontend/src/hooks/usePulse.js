import { useSelector } from 'react-redux';
import { FEED_KEY } from '../services/queries';
import { useBlockFilter } from './useBlocks';
import { useEvictionOnUnmount, useLiveDocument } from './useLiveData';

/** Returns undefined while loading, and null once the pulse is gone for this member. */
export function usePulse(pulseId) {
  const path = `pulses/${pulseId}`;
  const livePulse = useLiveDocument(path);
  useEvictionOnUnmount(path);
  const feedPulse = useSelector((state) =>
    state.cache[FEED_KEY]?.items.find(({ id }) => id === pulseId),
  );
  const isUnblocked = useBlockFilter();

  const pulse = livePulse === undefined ? feedPulse : livePulse;
  if (pulse === undefined || !isUnblocked) return undefined;
  return pulse && pulse.status !== 'removed' && isUnblocked(pulse) ? pulse : null;
}
