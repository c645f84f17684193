import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** False while a screen is only preloaded, when it should not spend reads. */
export function useHasBeenFocused() {
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  useFocusEffect(useCallback(() => startTransition(() => setHasBeenFocused(true)), []));
  return hasBeenFocused;
}
