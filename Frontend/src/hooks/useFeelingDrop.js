import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { findCurrentTileId, requestLocationPermission } from '../services/location';
import { useAction } from './useAction';
import { useWriteAccess } from './useWriteAccess';

/** `step` is null, 'suspended', 'denied', 'choosing', 'noPosition', 'dropped' or 'replaced'. */
export function useFeelingDrop() {
  const { callFunction } = useServices();
  const { isSuspended } = useWriteAccess();
  const [step, setStep] = useState(null);
  const isCancelledRef = useRef(false);

  const start = useAction(
    async () => {
      if (isSuspended) setStep('suspended');
      else setStep((await requestLocationPermission()) ? 'choosing' : 'denied');
    },
    { errorMessages: { default: 'This phone could not be asked for its location.' } },
  );

  const submit = useAction(async (feeling) => {
    isCancelledRef.current = false;
    const tileId = await findCurrentTileId();
    if (isCancelledRef.current) return;
    if (!tileId) {
      setStep('noPosition');
      return;
    }
    try {
      const { replaced } = await callFunction('dropFeeling', { tileId, feeling });
      setStep(replaced ? 'replaced' : 'dropped');
    } catch (error) {
      // The sheet would cover the error toast.
      setStep(null);
      throw error;
    }
  });

  function closeSheet() {
    isCancelledRef.current = true;
    setStep(null);
  }

  return { step, start, submit, closeSheet };
}
