import { getMemberDayId } from '@glowworm/domain/documentIds';
import { getRollCall } from '@glowworm/domain/rollCall';
import { SECOND_MS } from '@glowworm/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectTimezone, selectUserId } from '../store/selectors';
import { syncSettings } from '../store/sessionThunks';
import { useCallable } from './useAction';
import { useLiveDocument } from './useLiveData';
import { useNow } from './useNow';

export function useRollCall() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const now = useNow(SECOND_MS, isFocused);
  const { id, localDay, phase, closesAt, nextOpensAt } = getRollCall(
    now,
    useSelector(selectTimezone),
  );

  const isListening = isFocused && phase !== 'upcoming';
  const checkInId = getMemberDayId(useSelector(selectUserId), localDay);
  const hasCheckedIn = Boolean(useLiveDocument(`checkIns/${checkInId}`, isListening));
  const total = useLiveDocument(`rollCallTotals/${id}`, isListening);
  const checkInAction = useCallable('rollCallCheckIn');
  const [totalAtTap, setTotalAtTap] = useState(null);

  // Seconds matter here, so the clock is corrected again on each visit, once the tab has painted.
  const shouldSyncClock = useDeferredValue(isFocused);
  useEffect(() => {
    if (shouldSyncClock) dispatch(syncSettings());
  }, [dispatch, shouldSyncClock]);

  // The total is published up to a second after the member's own check-in.
  const countBeforeTap = totalAtTap?.id === id ? totalAtTap.count : 0;
  const minimumCount = hasCheckedIn ? countBeforeTap + 1 : 0;

  return {
    phase,
    count: total === undefined ? undefined : Math.max(total?.count ?? 0, minimumCount),
    remainingMs: closesAt - now,
    countdownMs: nextOpensAt - now,
    hasCheckedIn,
    isCheckingIn: checkInAction.isPending,
    checkIn() {
      setTotalAtTap(total);
      checkInAction.run();
    },
  };
}
