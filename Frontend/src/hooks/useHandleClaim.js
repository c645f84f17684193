import { ErrorCode } from '@glowworm/domain/errorCodes';
import {
  MAX_HANDLE_LENGTH,
  MIN_HANDLE_LENGTH,
  parseHandle,
  suggestHandle,
} from '@glowworm/domain/handles';
import { useServices } from '../context/ServicesContext';
import { getDeviceTimezone } from '../services/device';
import { getRandomFraction } from '../services/random';
import { describeError, getErrorCode } from '../utils/errorMessages';
import { useAction } from './useAction';
import { useField } from './useField';

const HANDLE_MESSAGES = {
  invalidCharacter: 'Use only the letters a to z, digits and _, with no spaces.',
  tooShort: `A handle needs at least ${MIN_HANDLE_LENGTH} characters.`,
  tooLong: `A handle can have at most ${MAX_HANDLE_LENGTH} characters.`,
};

export function useHandleClaim() {
  const { callFunction } = useServices();
  const field = useField();

  const claim = useAction(async () => {
    const { handle, error: handleError } = parseHandle(field.value);
    if (handleError) {
      field.setError(HANDLE_MESSAGES[handleError]);
      return;
    }
    try {
      await callFunction('claimHandle', { handle, timezone: getDeviceTimezone() });
    } catch (error) {
      if (getErrorCode(error) !== ErrorCode.HANDLE_TAKEN) throw error;
      field.setError(describeError(error));
    }
  });

  return { field, claim, fillSuggestion: () => field.setValue(suggestHandle(getRandomFraction)) };
}
