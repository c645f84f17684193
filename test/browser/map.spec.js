import { HOUR_MS, SECOND_MS } from '@glowworm/domain/time';
import { LONDON_TILE_ID, NAIROBI_TILE_ID } from '../support/colony.js';
import { colony, expect, ROLL_CALL_TIME, runJobs, setServerTime, test } from './fixtures.js';

const FOUR_CORNERED_PATH = /^M[^L]+(L[^L]+){3}$/;

async function openMap(openApp, { tileId = LONDON_TILE_ID, ...contextOptions } = {}) {
  await colony.dropFeelings(tileId, ['tired', 'tired', 'sad']);
  await runJobs();
  const app = await openApp(await colony.createMember(), contextOptions);
  await app.openTab('Map');
  await app.getMapShapes().waitFor();
  return app;
}

test('a summary leads to its tile, and the tile to its counts', async ({ openApp }) => {
  const app = await openMap(openApp);
  await app.getMapShapes().click();
  await expect(app.getMapShapes()).toHaveAttribute('d', FOUR_CORNERED_PATH);
  await app.getMapShapes().click();

  await expect(app.getText('Mostly tired here')).toBeVisible();
  await expect(app.page.getByRole('img', { name: 'tired 2' })).toBeVisible();
});

test('a second drop says that it replaced the first', async ({ openApp }) => {
  const app = await openMap(openApp);
  await app.tapButtons('Drop a feeling', 'calm', 'Done', 'Drop a feeling', 'sad');
  await expect(app.getText('It replaced the one that you dropped')).toBeVisible();
});

test('with permission denied the map stays, with the reason and a link to settings', async ({
  openApp,
}) => {
  const app = await openMap(openApp, { permissions: [] });
  await app.tapButtons('Drop a feeling');
  await expect(app.getText('needs your approximate location')).toBeVisible();
  await app.tapButtons('Open settings');
  await expect(app.getMapShapes()).toBeVisible();
});

test('a position that never comes gets a message after 10 seconds', async ({ openApp }) => {
  const app = await openMap(openApp, { phoneTime: Date.now() });
  await app.page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await app.tapButtons('Drop a feeling', 'calm');
  await app.getText('Finding your tile').waitFor();
  await app.page.clock.fastForward(10 * SECOND_MS);
  await expect(app.getHeading('We could not find your tile')).toBeVisible();
});

test('closing the sheet before a position comes sends nothing', async ({ openApp }) => {
  const app = await openMap(openApp);
  await app.page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = (onPosition) => {
      window.deliverPosition = () => onPosition({ coords: { latitude: 1, longitude: 1 } });
    };
  });
  await app.tapButtons('Drop a feeling', 'calm', 'Close');
  await app.page.evaluate(() => window.deliverPosition());
  await expect(app.getButton('Drop a feeling')).toBeEnabled();
  expect(await colony.countDocuments('feelingDrops')).toBe(3);
});

test('the list gives a rounded position, then a distance once there is a last tile', async ({
  openApp,
}) => {
  const app = await openMap(openApp, { tileId: NAIROBI_TILE_ID });
  await app.tapButtons('Show the list');
  await expect(app.getText('Near 1.28° S, 36.82° E')).toBeVisible();
  await app.tapButtons('Drop a feeling', 'calm', 'Done');
  await expect(app.getText(/^6,82\d km south-east of your last tile$/)).toBeVisible();
});

test('the list view is remembered, and loads no map', async ({ openApp }) => {
  const app = await openMap(openApp);
  await app.tapButtons('Show the list');
  await app.page.reload();
  await app.openTab('Map');
  await expect(app.getText('Mostly tired')).toBeVisible();
  await expect(app.page.getByLabel('Map of feelings')).toHaveCount(0);
});

test('the map turns dark at 19:00 while it is open', async ({ openApp }) => {
  const nightStart = ROLL_CALL_TIME - 2 * HOUR_MS;
  await setServerTime(nightStart - HOUR_MS);
  const app = await openMap(openApp);
  const map = app.page.getByLabel('Map of feelings');
  await expect(map).toHaveCSS('background-color', 'rgb(183, 207, 226)');

  await app.runInBackground(() => setServerTime(nightStart - 3 * SECOND_MS));
  await expect(map).toHaveCSS('background-color', 'rgb(10, 14, 25)');
});
