import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import savedState from '../cases/phoneStorageV1.json';
import { server } from './fakeServer';
import { advanceTime, launchSignedIn, pressControl, relaunchApp, typeText } from './phoneApp';

async function relaunchWithStorage(entries) {
  screen.unmount();
  await AsyncStorage.multiSet(entries);
  await relaunchApp();
}

test('storage format 1 opens whole, with no answer from Firestore', async () => {
  await launchSignedIn();
  const addListener = jest.spyOn(server, 'addListener').mockReturnValue(() => {});
  await relaunchWithStorage(
    Object.entries(savedState).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  expect(screen.getByText('A saved pulse.')).toBeOnTheScreen();
  expect(screen.getByText('Pulses left today: 3/5')).toBeOnTheScreen();
  await pressControl('New pulse');
  expect(screen.getByLabelText('Your pulse')).toHaveDisplayValue('A saved draft.');
  addListener.mockRestore();
});

test('a truncated feed does not stop the app or lose the drafts', async () => {
  await launchSignedIn();
  await relaunchWithStorage([
    ['glowworm/1/cache', '{"feed":{"ite'],
    ['glowworm/1/drafts', JSON.stringify(savedState['glowworm/1/drafts'])],
  ]);
  await pressControl('New pulse');
  expect(screen.getByLabelText('Your pulse')).toHaveDisplayValue('A saved draft.');
});

test('a draft that cannot be saved is reported', async () => {
  await launchSignedIn();
  await pressControl('New pulse');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  typeText('Your pulse', 'Still awake.');
  await advanceTime();
  expect(screen.getByText(/could not save to this phone/)).toBeOnTheScreen();
});
