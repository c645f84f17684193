import NetInfo from '@react-native-community/netinfo';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState } from 'react-native';

// By default NetInfo polls a Google URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

// `Intl` can keep the old zone after the phone's zone changes.
export const getDeviceTimezone = () => getCalendars()[0].timeZone;

export const getDeviceRegion = () => getLocales()[0].regionCode;

export function watchConnection(listener) {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

/** iOS is "inactive" during a system dialog, which still counts as the foreground. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state !== 'background'),
  );
  return () => subscription.remove();
}

export function watchReducedMotion(listener) {
  AccessibilityInfo.isReduceMotionEnabled().then(listener);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
  return () => subscription.remove();
}
