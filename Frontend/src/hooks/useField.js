import { useState } from 'react';

/** The state of one `TextField`. Editing clears its error. */
export function useField() {
  const [{ value, error }, setState] = useState({ value: '', error: null });
  return {
    value,
    error,
    setValue: (nextValue) => setState({ value: nextValue, error: null }),
    setError: (nextError) => setState((state) => ({ ...state, error: nextError })),
  };
}
