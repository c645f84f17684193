import 'react-native-gesture-handler/jestSetup';
import { NativeModules, UIManager } from 'react-native';

// Hermes has none of these.
delete Intl.Segmenter;
delete Intl.RelativeTimeFormat;
delete Intl.PluralRules;
delete globalThis.crypto;

// The JavaScript of the map and the date picker runs for real, over empty native modules.
for (const name of [
  'RNMapsAirModule',
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = {};
}
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'UTC' }],
  getLocales: () => [{ regionCode: 'GB' }],
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

// The real Auth and Functions SDKs run against a fake `fetch`. Firestore is faked at its listener.
jest.mock('@glowworm/frontend/src/services/firestoreListener', () => ({
  listenToFirestore: (db, request, observer) =>
    jest.requireActual('./fakeServer').server.addListener(request, observer),
}));
