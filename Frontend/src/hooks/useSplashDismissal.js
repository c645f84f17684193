import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

SplashScreen.preventAutoHideAsync();

/** The splash screen stays up until a component that uses this hook has mounted. */
export function useSplashDismissal() {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
}
