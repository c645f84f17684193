import { ErrorCode } from '@glowworm/domain/errorCodes';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { toastShown } from '../store/slices/toastSlice';
import { getErrorCode } from '../utils/errorMessages';
import { useAction } from './useAction';

const RESULT_MESSAGES = { dismiss: 'The reports are dismissed.', remove: 'Removed for everyone.' };
const ALREADY_DECIDED_MESSAGE = 'Another moderator decided first, or the author deleted it.';

/** `run({ term, action })` suspends the author, resolves the reports, or both. */
export function useQueueDecision({ targetType, targetId, authorHandle }) {
  const dispatch = useDispatch();
  const { callFunction } = useServices();

  async function resolveReports(action) {
    try {
      await callFunction('resolveReports', { targetType, targetId, action });
      return RESULT_MESSAGES[action];
    } catch (error) {
      if (getErrorCode(error) !== ErrorCode.NOT_FOUND) throw error;
      return ALREADY_DECIDED_MESSAGE;
    }
  }

  // The suspension goes first: if it fails, the card is still there to try again.
  return useAction(async ({ term, action }) => {
    const messages = [];
    if (term) {
      await callFunction('setSuspension', { handle: authorHandle, term });
      messages.push(`${authorHandle} is suspended.`);
    }
    if (action) messages.push(await resolveReports(action));
    dispatch(toastShown(messages.join(' ')));
  });
}
