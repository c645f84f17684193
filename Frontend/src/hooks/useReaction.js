import { getReactionId } from '@glowworm/domain/documentIds';
import { toggleFeeling } from '@glowworm/domain/feelings';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { selectUserId } from '../store/selectors';
import { useAction } from './useAction';
import { useEvictionOnUnmount, useLiveDocument } from './useLiveData';

function moveReaction({ feeling, counts }, nextFeeling) {
  const nextCounts = { ...counts };
  if (feeling) nextCounts[feeling] -= 1;
  if (nextFeeling) nextCounts[nextFeeling] += 1;
  return { feeling: nextFeeling, counts: nextCounts };
}

/** Shows a tap at once. Calls go out one at a time, the last tap wins, and a refusal rolls back. */
export function useReaction(pulse) {
  const { callFunction } = useServices();
  const userId = useSelector(selectUserId);
  const isOwnPulse = pulse.authorId === userId;
  const path = `reactions/${getReactionId(pulse.id, userId)}`;
  const storedFeeling = useLiveDocument(path, !isOwnPulse)?.feeling ?? null;
  useEvictionOnUnmount(path);
  const [optimistic, setOptimistic] = useState(null);
  const intendedFeelingRef = useRef(null);

  const sendAction = useAction(async (initialFeeling) => {
    let serverFeeling = initialFeeling;
    let sentIntent = initialFeeling;
    try {
      // `react` toggles, so a call is repeated only for a newer tap and never as a retry.
      while (![sentIntent, serverFeeling].includes(intendedFeelingRef.current)) {
        sentIntent = intendedFeelingRef.current;
        const input = { pulseId: pulse.id, feeling: sentIntent ?? serverFeeling };
        serverFeeling = (await callFunction('react', input)).feeling;
      }
    } catch (error) {
      setOptimistic(null);
      throw error;
    }
    setOptimistic((current) => current && moveReaction(current, serverFeeling));
  });

  const hasListenerCaughtUp = !sendAction.isPending && optimistic?.feeling === storedFeeling;
  if (hasListenerCaughtUp) setOptimistic(null);
  const shown = optimistic ?? { feeling: storedFeeling, counts: pulse.reactionCounts };

  function toggleReaction(tappedFeeling) {
    intendedFeelingRef.current = toggleFeeling(shown.feeling, tappedFeeling);
    setOptimistic(moveReaction(shown, intendedFeelingRef.current));
    sendAction.run(shown.feeling);
  }

  return { ...shown, isOwnPulse, toggleReaction };
}
