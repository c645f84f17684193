import { fireEvent, screen } from '@testing-library/react-native';
import MapView, { Polygon } from 'react-native-maps';
import { advanceTime, launchSignedIn, openTab } from './phoneApp';

const FALLBACK_MESSAGE = 'The map could not load, so here is the list.';

const queryMap = () => screen.UNSAFE_queryByType(MapView);

async function openMap(options) {
  await launchSignedIn(options);
  await openTab('Map');
}

function emitNativeMapEvent(name, nativeEvent = {}) {
  const nativeMap = queryMap().find((node) => typeof node.type === 'string');
  fireEvent(nativeMap, name, { nativeEvent });
}

function zoomMap(span) {
  const region = { latitude: 50, longitude: 0, latitudeDelta: span, longitudeDelta: span };
  emitNativeMapEvent('regionChangeComplete', { region });
}

async function openLoadedMap(options) {
  await openMap(options);
  emitNativeMapEvent('mapReady');
  emitNativeMapEvent('mapLoaded');
}

test('the map uses the Google provider, with no location dot', async () => {
  await openLoadedMap();
  expect(queryMap().props.provider).toBe('google');
  expect(queryMap().props.showsUserLocation).toBeUndefined();
});

test('a tile is a tappable polygon in the colour of its dominant feeling', async () => {
  await openLoadedMap();
  expect(screen.UNSAFE_getByType(Polygon).props).toMatchObject({
    tappable: true,
    fillColor: expect.stringMatching(/^#62A3FF/),
    coordinates: expect.objectContaining({ length: 4 }),
  });
});

test('tapping a tile shows its counts', async () => {
  await openLoadedMap();
  fireEvent.press(screen.UNSAFE_getByType(Polygon));
  expect(screen.getByLabelText('sad 4')).toBeOnTheScreen();
});

test('zooming out replaces the tile with a summary', async () => {
  await openLoadedMap();
  zoomMap(60);
  expect(screen.UNSAFE_getByType(Polygon).props.coordinates).toHaveLength(24);
});

test('a resized summary is a new polygon, which the native maps require', async () => {
  await openLoadedMap();
  zoomMap(60);
  const { instance } = screen.UNSAFE_getByType(Polygon);
  zoomMap(20);
  expect(screen.UNSAFE_getByType(Polygon).instance === instance).toBe(false);
});

test('the dark style becomes an empty one at 06:00', async () => {
  await openLoadedMap({ now: Date.parse('2027-01-08T05:59:30Z') });
  expect(queryMap().props.customMapStyle).not.toEqual([]);
  await advanceTime(30_000);
  expect(queryMap().props.customMapStyle).toEqual([]);
});

test('leaving the tab unloads the map', async () => {
  await openLoadedMap();
  await openTab('Colony');
  expect(queryMap()).toBeNull();
});

test('without a key the list appears and no map is created', async () => {
  await openMap({
    environment: { EXPO_PUBLIC_ANDROID_MAPS_KEY: '', EXPO_PUBLIC_IOS_MAPS_KEY: '' },
  });
  expect(screen.getByText('Mostly sad')).toBeOnTheScreen();
  expect(queryMap()).toBeNull();
});

test('a map that never loads gives way to the list', async () => {
  await openMap();
  await advanceTime(15_000);
  expect(screen.getByText(FALLBACK_MESSAGE)).toBeOnTheScreen();
});

test('a map that throws gives way to the list', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(MapView.prototype, 'render').mockImplementation(() => {
      throw new Error('The native view is missing.');
    }),
  ];
  await openMap();
  expect(screen.getByText(FALLBACK_MESSAGE)).toBeOnTheScreen();
  spies.forEach((spy) => spy.mockRestore());
});
