import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { errorShown, toastShown } from '../store/slices/toastSlice';
import { describeError } from '../utils/errorMessages';

/**
 * Wraps an async `action`. `run` ignores a second tap, toasts the outcome and resolves to whether
 * the action succeeded. `errorMessages` is passed to `describeError`.
 */
export function useAction(action, { successMessage, errorMessages } = {}) {
  const dispatch = useDispatch();
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
      if (successMessage) dispatch(toastShown(successMessage));
      return true;
    } catch (error) {
      dispatch(errorShown(describeError(error, errorMessages)));
      return false;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}

/** An action whose `run(input)` invokes one callable. */
export function useCallable(name, options) {
  const { callFunction } = useServices();
  return useAction((input) => callFunction(name, input), options);
}
