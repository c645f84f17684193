import { isAdult, isPlausibleBirthDate } from '@glowworm/domain/age';
import { getLocalDay } from '@glowworm/domain/time';
import { useState } from 'react';
import { getDeviceTimezone } from '../services/device';
import { useField } from './useField';
import { useNow } from './useNow';

/** The birth date lives only in this component state. */
export function useAgeCheck(onAdult) {
  const field = useField();
  const [isUnderage, setIsUnderage] = useState(false);
  const today = getLocalDay(useNow(), getDeviceTimezone());

  function checkAge() {
    if (!field.value) field.setError('Choose your date of birth first.');
    else if (!isPlausibleBirthDate(field.value, today))
      field.setError('Check the year of that date.');
    else if (isAdult(field.value, today)) onAdult();
    else setIsUnderage(true);
  }

  return { field, today, isUnderage, checkAge };
}
