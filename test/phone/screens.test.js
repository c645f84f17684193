import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Linking,
  Platform,
  RefreshControl,
} from 'react-native';
import { server } from './fakeServer';
import {
  advanceTime,
  launchApp,
  launchSignedIn,
  openTab,
  pressControl,
  typeText,
} from './phoneApp';

async function openDatePicker() {
  const openOnAndroid = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  await pressControl(/Date of birth/);
  return Platform.OS === 'android'
    ? openOnAndroid.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

async function submitBirthDate(isoDate) {
  const { onValueChange } = await openDatePicker();
  act(() => onValueChange({}, new Date(`${isoDate}T12:00:00Z`)));
  if (Platform.OS === 'ios') await pressControl('Done');
  await pressControl('Continue');
}

test('the date picker reaches back to 1900, in UTC', async () => {
  await launchApp();
  expect(await openDatePicker()).toMatchObject({
    minimumDate: new Date('1900-01-01T12:00:00Z'),
    timeZoneName: 'UTC',
  });
});

test('the Age gate blocks someone who turns 18 tomorrow', async () => {
  await launchApp();
  await submitBirthDate('2009-01-08');
  expect(screen.getByText(/only for people aged 18/)).toBeOnTheScreen();
});

test('an adult goes through Sign in to the Handle picker', async () => {
  await launchApp({ profile: { handle: null } });
  await submitBirthDate('2009-01-07');
  typeText('E-mail address', 'owl@example.com');
  await pressControl('Send me a code');
  typeText('Code', '01234567');
  await pressControl('Sign in');
  expect(screen.getByText('Pick a handle')).toBeOnTheScreen();
});

test.each([
  ['Colony', [], 'Made soup for one.'],
  ['Colony', ['New pulse'], 'It stays in the Colony for 48 hours.'],
  ['Colony', [/Made soup/], 'The good bowl, I hope.'],
  ['Colony', [/Made soup/, 'Report'], 'Self-harm'],
  ['Colony', ['Notifications'], 'Thinking of you.'],
  ['Map', ['Show the list'], 'Your last tile'],
  ['Roll Call', [], 'until Roll Call'],
  ['Me', [], 'The only name you have here'],
  ['Me', ['See all your pulses'], 'An old pulse.'],
  ['Me', ['Blocked handles'], 'deals_4u'],
  ['Me', ['Everything we hold'], 'Random account id'],
  ['Me', ['Need help now?'], 'Call 116 123'],
  ['Me', ['Rules and privacy'], 'Child safety'],
  ['Me', ['Delete everything'], 'Your handle is moth_12.'],
  ['Me', ['Moderation queue'], 'spam · 2'],
  ['Me', ['Suspended handles'], 'Until 14 January 2027'],
])('%s, then %p, shows %p', async (tabName, buttonNames, expectedText) => {
  await launchSignedIn();
  await openTab(tabName);
  for (const name of buttonNames) await pressControl(name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['21:00:20', "I'm here"],
  ['21:02:00', 'were here tonight'],
])('Roll Call at %s shows %p', async (time, expectedText) => {
  await launchSignedIn({ now: Date.parse(`2027-01-07T${time}Z`) });
  await openTab('Roll Call');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a pulse goes to the configured project with a uuid, without a global crypto', async () => {
  await launchSignedIn();
  await pressControl('New pulse');
  typeText('Your pulse', 'Still awake.');
  await pressControl('Send');
  expect(server.findRequest('createPulse')).toMatchObject({
    url: 'https://europe-west1-example-project.cloudfunctions.net/createPulse',
    data: { id: expect.stringMatching(/^[0-9a-f]{8}-[0-9a-f]{4}-4/), text: 'Still awake.' },
  });
});

test.each([
  ['New pulse', 'Your pulse', 'Send'],
  [/Made soup/, 'Write a reply', 'Send reply'],
])(
  'after %p, the field and its button avoid the keyboard',
  async (opener, fieldLabel, buttonName) => {
    await launchSignedIn();
    await pressControl(opener);
    const avoidingView = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
    expect(avoidingView.props.behavior).toBe('padding');
    expect(within(avoidingView).getByLabelText(fieldLabel)).toBeOnTheScreen();
    expect(within(avoidingView).getByRole('button', { name: buttonName })).toBeOnTheScreen();
  },
);

test('pull to refresh reads the feed again', async () => {
  await launchSignedIn();
  server.subscribedKeys = [];
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
  expect(server.subscribedKeys).toEqual(['feed']);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('an error is announced to the screen reader', async () => {
  await launchApp();
  await pressControl('Continue');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Choose your date of birth first.',
  );
});

test('an open Roll Call is announced only on its own tab', async () => {
  const { announceForAccessibility } = AccessibilityInfo;
  announceForAccessibility.mockClear();
  await launchSignedIn({ now: Date.parse('2027-01-07T21:00:10Z') });
  await advanceTime(2000);
  expect(announceForAccessibility).not.toHaveBeenCalledWith('Roll Call is open.');
  await openTab('Roll Call');
  expect(announceForAccessibility).toHaveBeenCalledWith('Roll Call is open.');
});

test('a help line opens the dialler', async () => {
  await launchApp();
  await pressControl('Need help now?');
  await pressControl('Call 116 123');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:116123');
});

test('the export opens the share sheet with a JSON file', async () => {
  await launchSignedIn();
  await openTab('Me');
  await pressControl('Everything we hold');
  await pressControl('Save or share as JSON');
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/glowworm\.json$/),
    expect.anything(),
  );
});

test('a missing setting is named', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await launchApp({ environment: { EXPO_PUBLIC_CONTACT_EMAIL: '' } });
  expect(screen.getByText(/Set EXPO_PUBLIC_CONTACT_EMAIL in/)).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('a render error shows the local error screen, which can restart the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await launchSignedIn();
  server.documents['pulses/pulse-1'] = { id: 'pulse-1', status: 'visible' };
  await pressControl(/Made soup/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Try again');
  expect(screen.getByText('Made soup for one.')).toBeOnTheScreen();
  consoleError.mockRestore();
});
