import { getMemberDayId } from '@glowworm/domain/documentIds';
import { countRemaining } from '@glowworm/domain/limits';
import { getLocalDay } from '@glowworm/domain/time';
import { useSelector } from 'react-redux';
import { selectTimezone, selectUserId } from '../store/selectors';
import { useLiveDocument } from './useLiveData';
import { useNow } from './useNow';

/** `counterName` is 'pulses' or 'replies'. */
export function useDailyRemaining(counterName) {
  const localDay = getLocalDay(useNow(), useSelector(selectTimezone));
  const countsId = getMemberDayId(useSelector(selectUserId), localDay);
  return countRemaining(useLiveDocument(`dailyCounts/${countsId}`), counterName);
}
