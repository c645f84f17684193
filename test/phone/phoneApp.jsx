import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getAuth, signInWithCustomToken, signOut } from 'firebase/auth';
import { getApps } from 'firebase/app';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import '@glowworm/frontend/index';
import { NOW, server } from './fakeServer';

const [[App]] = registerRootComponent.mock.calls;

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'example-project',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west1',
  EXPO_PUBLIC_CONTACT_EMAIL: 'hello@example.com',
  EXPO_PUBLIC_ANDROID_MAPS_KEY: 'maps-key',
  EXPO_PUBLIC_IOS_MAPS_KEY: 'maps-key',
};

export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the root component that the production entry registers, signed out. */
export async function launchApp({ environment, profile, now = NOW } = {}) {
  jest.useFakeTimers({ now });
  Object.assign(process.env, ENVIRONMENT, environment);
  globalThis.fetch = (url, init) => server.handleFetch(url, init);
  server.reset(profile);
  if (getApps().length > 0) await signOut(getAuth());
  await AsyncStorage.clear();
  await relaunchApp();
}

export async function relaunchApp() {
  render(<App />);
  await advanceTime();
}

export async function launchSignedIn(options) {
  await launchApp(options);
  await act(() => signInWithCustomToken(getAuth(), 'custom-token'));
  await advanceTime();
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export function openTab(name) {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
