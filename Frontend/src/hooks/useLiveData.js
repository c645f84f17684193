import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { entryEvicted } from '../store/slices/cacheSlice';
import { useSubscriptions } from './useSubscriptions';

/** Returns undefined while loading. When `isEnabled` is false, the last result stays. */
export function useLiveQuery(request, isEnabled = true) {
  useSubscriptions(isEnabled ? [request] : []);
  const entry = useSelector((state) => state.cache[request.key]);
  return entry?.denialCount > 0 ? null : entry?.data;
}

/** Returns undefined while loading, and null for a document that is missing or denied. */
export function useLiveDocument(path, isEnabled) {
  return useLiveQuery({ key: path, path }, isEnabled);
}

/** Keeps a later visit from showing text that has since been hidden. */
export function useEvictionOnUnmount(key) {
  const dispatch = useDispatch();
  useEffect(() => () => void dispatch(entryEvicted(key)), [dispatch, key]);
}
