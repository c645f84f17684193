import { MINUTE_MS } from '@glowworm/domain/time';
import { useCallback, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectIsForeground } from '../store/selectors';

/** The server-corrected time, rounded down to `intervalMs`. Re-renders as each interval begins. */
export function useNow(intervalMs = MINUTE_MS, isEnabled = true) {
  const offsetMs = useSelector((state) => state.device.clockOffsetMs);
  const isTicking = useSelector(selectIsForeground) && isEnabled;

  const subscribe = useCallback(
    (notify) => {
      let timer;
      function scheduleTick() {
        timer = setTimeout(
          () => {
            scheduleTick();
            notify();
          },
          intervalMs - ((Date.now() + offsetMs) % intervalMs),
        );
      }
      if (isTicking) scheduleTick();
      return () => clearTimeout(timer);
    },
    [intervalMs, isTicking, offsetMs],
  );

  return useSyncExternalStore(
    subscribe,
    () => Math.floor((Date.now() + offsetMs) / intervalMs) * intervalMs,
  );
}
