import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@glowworm/domain/time';
import { colony, expect, ROLL_CALL_TIME, setServerTime, test } from './fixtures.js';

async function openRollCall(openApp, serverTime, phoneErrorMs = 0) {
  await setServerTime(serverTime);
  const app = await openApp(await colony.createMember(), { phoneTime: serverTime + phoneErrorMs });
  await app.openTab('Roll Call');
  return app;
}

test('a phone that is 3 minutes slow shows the button in the right minute', async ({ openApp }) => {
  const app = await openRollCall(openApp, ROLL_CALL_TIME, -3 * MINUTE_MS);
  await expect(app.getButton("I'm here")).toBeEnabled();
});

test('a phone that is 3 minutes fast keeps counting down', async ({ openApp }) => {
  const app = await openRollCall(openApp, ROLL_CALL_TIME - 3 * MINUTE_MS, 3 * MINUTE_MS);
  await expect(app.page.getByRole('timer', { name: /^00:02:/ })).toBeVisible();
});

test('the screen moves from countdown to live count to final count, also after sleeping', async ({
  openApp,
}) => {
  const others = await colony.createMembers(3);
  const app = await openRollCall(openApp, ROLL_CALL_TIME - HOUR_MS);
  await expect(app.getText('until Roll Call')).toBeVisible();

  await app.runInBackground(() => setServerTime(ROLL_CALL_TIME - 2 * SECOND_MS));
  await expect(app.getButton("I'm here")).toBeVisible();
  await Promise.all(others.map((other) => other.call('rollCallCheckIn')));
  await expect(app.getText(/^3$/)).toBeVisible();

  await app.runInBackground(() => setServerTime(ROLL_CALL_TIME + 58 * SECOND_MS));
  await expect(app.getText('were here tonight')).toBeVisible();
  await expect(app.getText(/^3$/)).toBeVisible();
});
