import { HOUR_MS } from '@glowworm/domain/time';
import { colony, disconnectServices, expect, matchService, test } from './fixtures.js';

const UNREACHABLE_MESSAGE = 'We could not reach Glowworm';
const RECOVERY = { timeout: 45_000 };

async function openColony(openApp) {
  const thread = await colony.createThread('Before the fault.');
  const app = await openApp(thread.reader);
  await app.getText('Before the fault.').waitFor();
  return { ...thread, app };
}

async function expectRecovery({ app, author }) {
  await author.createPulse('After the fault.');
  await expect(app.getText('After the fault.')).toBeVisible(RECOVERY);
  await expect(app.getButton('New pulse')).toBeEnabled(RECOVERY);
}

test('with Functions unreachable, a draft survives a failed send and a restart', async ({
  openApp,
}) => {
  const { app } = await openColony(openApp);
  const reconnect = await disconnectServices(app, 'functions');
  await app.draftPulse('Not lost.');
  await app.tapButtons('Send');
  await expect(app.getAlert(UNREACHABLE_MESSAGE)).toBeVisible();

  await reconnect();
  await app.page.reload();
  await app.tapButtons('New pulse');
  await expect(app.getField('Your pulse')).toHaveValue('Not lost.');
  expect(await colony.countDocuments('pulses')).toBe(1);
});

test('a reply whose response is lost is not doubled by sending it again', async ({ openApp }) => {
  const { app } = await openColony(openApp);
  await app.openPulse('Before the fault.');
  await app.page.route('**/createReply', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await app.sendReply('Just once.');
  await expect(app.getAlert(UNREACHABLE_MESSAGE)).toBeVisible();

  await app.tapButtons('Send reply');
  await expect(app.getField('Write a reply')).toHaveValue('');
  await expect(app.getText('Replies left 19/20')).toBeVisible();
  expect(await colony.countDocuments('replies')).toBe(1);
});

test('a reaction shows at once and rolls back when the call fails', async ({ openApp }) => {
  const { app } = await openColony(openApp);
  await app.openPulse('Before the fault.');
  const heldRoutes = [];
  await app.page.route('**/react', (route) => heldRoutes.push(route));
  await app.tapButtons('calm 0');
  await expect(app.getButton('calm 1, yours')).toBeVisible();

  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].abort();
  await expect(app.getButton('calm 0')).toBeVisible();
  expect(heldRoutes).toHaveLength(1);
});

test('a cold start with no server shows the saved Colony, then recovers', async ({ openApp }) => {
  const { app, author } = await openColony(openApp);
  const reconnect = await disconnectServices(app, 'auth', 'firestore', 'functions');
  await app.page.reload();
  await expect(app.getText('You are offline')).toBeVisible();
  await expect(app.getText('Before the fault.')).toBeVisible();

  await reconnect();
  await expectRecovery({ app, author });
});

test('a hanging Firestore counts as offline, then recovers', async ({ openApp }) => {
  const { app, author } = await openColony(openApp);
  let isHanging = true;
  await app.page.route(matchService('firestore'), (route) => isHanging || route.continue());
  await app.page.reload();
  await expect(app.getText('You are offline')).toBeVisible();
  await expect(app.getButton('New pulse')).toBeDisabled();

  isHanging = false;
  await expectRecovery({ app, author });
});

test('offline, nothing is queued, and the app recovers without a restart', async ({ openApp }) => {
  const { app, author } = await openColony(openApp);
  await app.context.setOffline(true);
  await app.openPulse('Before the fault.');
  await app.getField('Write a reply').fill('For later.');
  await expect(app.getButton('calm 0')).toBeDisabled();
  await expect(app.getButton('Send reply')).toBeDisabled();

  await app.context.setOffline(false);
  await app.tapButtons('Back');
  await expectRecovery({ app, author });
  expect(await colony.countDocuments('replies')).toBe(0);
});

test('a feed listener denied for an hours-old cutoff recovers', async ({ openApp }) => {
  const { app, author } = await openColony(openApp);
  // Rules use the real time, so the listener is made old by starting the phone three hours back.
  await disconnectServices(app, 'functions');
  await app.page.clock.install({ time: Date.now() - 3 * HOUR_MS });
  await app.page.reload();
  await expect(app.getText('You are offline')).toBeVisible();

  await app.page.clock.fastForward(3 * HOUR_MS);
  await expectRecovery({ app, author });
});

test('listeners that the server denies for a while resume, and the draft stays', async ({
  openApp,
}) => {
  const { app, author, reader } = await openColony(openApp);
  await app.draftPulse('Still here.');
  await app.tapButtons('Close');
  await disconnectServices(app, 'functions');
  const userRef = colony.context.collections.users.doc(reader.id);
  const user = (await userRef.get()).data();
  await app.runInBackground(() => userRef.delete());
  await expect(app.getText('You are offline')).toBeVisible();

  await userRef.set(user);
  await expectRecovery({ app, author });
  await app.tapButtons('New pulse');
  await expect(app.getField('Your pulse')).toHaveValue('Still here.');
});

test('a bare 403 is not taken for a deleted account', async ({ openApp }) => {
  const { app } = await openColony(openApp);
  await app.page.route('**/updateSettings', (route) =>
    route.fulfill({ status: 403, body: 'Forbidden' }),
  );
  await Promise.all([app.waitForCall('updateSettings'), app.openTab('Roll Call')]);
  await app.draftPulse('Still signed in.');
  await app.tapButtons('Send');
  await expect.poll(() => colony.countDocuments('pulses')).toBe(2);
});
