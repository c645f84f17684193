import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@glowworm/domain/time';
import { createActiveMember } from '../support/activeMember.js';
import { callDevConsole } from '../support/AppPage.js';
import { LONDON_TILE_ID, runSequentially } from '../support/colony.js';
import { dumpDatabase, findMentions } from '../support/databaseScan.js';
import { assertInvariants } from '../support/invariants.js';
import {
  colony,
  expect,
  forceCall,
  ROLL_CALL_TIME,
  runJobs,
  setServerTime,
  test,
} from './fixtures.js';

const LIMIT_MESSAGE = 'You have reached the limit until midnight.';
// Any latitude or longitude in London, to two or more decimals.
const LONDON_COORDINATE = /(?<![\d:])(51\.[45]\d|-0\.[01]\d)/;

async function openAppAt(openApp, epochMs) {
  await setServerTime(epochMs);
  return openApp(await colony.createMember(), { phoneTime: epochMs });
}

test('check 1: an underage user is blocked and no account exists', async ({ openApp }) => {
  const app = await openApp();
  await app.submitBirthDate(`${new Date().getUTCFullYear() - 17}-01-01`);

  await expect(app.getAlert('only for people aged 18 and over')).toBeVisible();
  await expect(app.getButton('Continue')).toBeHidden();
  expect(await dumpDatabase(colony.context.db)).toEqual({});
  expect((await colony.context.auth.listUsers()).users).toEqual([]);
  expect(await app.readStorage()).toEqual({});
});

test('check 2: after five pulses Send is disabled and the API refuses', async ({ openApp }) => {
  const member = await colony.createMember();
  await runSequentially(5, () => member.createPulse());
  const app = await openApp(member);
  await app.draftPulse('A sixth.');

  await expect(app.getText('Pulses left today: 0/5')).toBeVisible();
  await expect(app.getText(LIMIT_MESSAGE)).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();
  expect(await forceCall(app, 'createPulse', { id: randomUUID(), text: 'A sixth.' })).toEqual({
    code: 'LIMIT_REACHED',
    remaining: 0,
  });
});

test('check 3: the limit resets in a zone that is past midnight', async ({ openApp }) => {
  await setServerTime(ROLL_CALL_TIME - HOUR_MS);
  const member = await colony.createMember();
  await runSequentially(5, () => member.createPulse());
  const appInUtc = await openApp(member);
  await expect(appInUtc.getText('Pulses left today: 0/5')).toBeVisible();

  const storageState = await appInUtc.context.storageState();
  await appInUtc.page.close();
  const app = await openApp(null, { storageState, timezoneId: 'Asia/Tokyo' });
  await app.draftPulse('A new day.');
  await app.tapButtons('Send');
  await expect(app.getHeading('Colony')).toBeVisible();
  await expect(app.getText('Pulses left today: 4/5')).toBeVisible();
});

test('check 4: the 21st reply is refused with the limit message', async ({ openApp }) => {
  const { reader, pulseId } = await colony.createThread('Talk to me.');
  await runSequentially(20, () => reader.createReply(pulseId));
  const app = await openApp(reader);
  await app.openPulse('Talk to me.');
  await app.getField('Write a reply').fill('One more.');

  await expect(app.getText(LIMIT_MESSAGE)).toBeVisible();
  await expect(app.getText('Replies left 0/20')).toBeVisible();
  await expect(app.getButton('Send reply')).toBeDisabled();
});

test('check 5: a reaction is replaced, then removed', async ({ openApp }) => {
  const { reader, pulseId } = await colony.createThread('How it is.');
  const readCounts = async () => (await colony.readDocument(`pulses/${pulseId}`)).reactionCounts;
  const app = await openApp(reader);
  await app.openPulse('How it is.');

  await app.tapButtons('calm 0', 'sad 0');
  await expect.poll(readCounts).toMatchObject({ calm: 0, sad: 1 });
  await expect(app.getButton('calm 0')).toBeVisible();

  await app.tapButtons('sad 1, yours');
  await expect.poll(readCounts).toMatchObject({ calm: 0, sad: 0 });
  await expect(app.getButton(/^\w+ 0$/)).toHaveCount(5);
});

test('check 6: a drop sends only tileId and feeling', async ({ openApp }) => {
  const app = await openApp(await colony.createMember());
  const requests = [];
  app.page.on('request', (request) =>
    requests.push(decodeURIComponent(`${request.url()} ${request.postData()}`)),
  );
  await app.openTab('Map');
  const dropResponse = app.waitForCall('dropFeeling');
  await app.tapButtons('Drop a feeling', 'hopeful', 'Done');

  expect((await dropResponse).request().postDataJSON()).toEqual({
    data: { tileId: LONDON_TILE_ID, feeling: 'hopeful' },
  });
  const sentAndStored = [requests, await app.readStorage(), await dumpDatabase(colony.context.db)];
  expect(JSON.stringify(sentAndStored)).not.toMatch(LONDON_COORDINATE);
});

test('check 7: a tile appears with the third member', async ({ openApp }) => {
  const [member] = await colony.dropFeelings(LONDON_TILE_ID, ['calm', 'calm']);
  await runJobs();
  const app = await openApp(member);
  await app.openTab('Map');
  await expect(app.getText('Nothing glows yet')).toBeVisible();
  await expect(app.getMapShapes()).toHaveCount(0);

  await colony.dropFeelings(LONDON_TILE_ID, ['sad']);
  await runJobs();
  await expect(app.getMapShapes()).toHaveAttribute('fill', /^#5ED6BC/);
});

test('check 8: at 21:00:20 a tap is counted and the button disables', async ({ openApp }) => {
  const app = await openAppAt(openApp, ROLL_CALL_TIME + 20 * SECOND_MS);
  await app.openTab('Roll Call');
  await expect(app.getText(/^0$/)).toBeVisible();
  await app.tapButtons("I'm here");

  await expect(app.getText(/^1$/)).toBeVisible();
  await expect(app.getButton("I'm here You are counted")).toBeDisabled();
  await expect.poll(() => colony.readCollection('rollCallTotals')).toMatchObject([{ count: 1 }]);
});

test('check 9: at 21:02 there is no button and the API refuses', async ({ openApp }) => {
  const app = await openAppAt(openApp, ROLL_CALL_TIME + 2 * MINUTE_MS);
  await app.openTab('Roll Call');

  await expect(app.getText('Next Roll Call in 23:5')).toBeVisible();
  await expect(app.getButton(/I'm here/)).toBeHidden();
  expect(await forceCall(app, 'rollCallCheckIn', null)).toEqual({ code: 'WINDOW_CLOSED' });
});

test('check 10: a reply gives one push and a notification, a reaction none', async ({
  openApp,
}) => {
  const { author, reader } = await colony.createThread('A asks.');
  await reader.createPulse('B muses.');
  const authorApp = await openApp(author);
  const readerApp = await openApp(reader);

  await readerApp.openPulse('A asks.');
  await readerApp.sendReply('B answers.');
  await expect(authorApp.getAlert('Someone replied to your pulse.')).toBeVisible();
  await authorApp.tapButtons('Notifications, some unread');
  await expect(authorApp.getText('B answers.')).toBeVisible();

  await authorApp.tapButtons('Back');
  await authorApp.openPulse('B muses.');
  await Promise.all([authorApp.waitForCall('react'), authorApp.tapButtons('calm 0')]);
  const { pushEndpoint } = await colony.readDocument(`users/${author.id}`);
  expect(await callDevConsole('pushes')).toMatchObject([{ endpoint: pushEndpoint }]);
});

test('check 11: Delete everything leaves nothing, and signing in starts afresh', async ({
  openApp,
}) => {
  const { member, identifiers } = await createActiveMember(colony);
  const app = await openApp(member);
  await app.openTab('Me');
  await app.tapButtons('Delete everything');
  await expect(app.getButton('Delete everything')).toBeDisabled();
  await app.getField('Type your handle to confirm').fill(member.handle);
  await app.tapButtons('Delete everything');
  await expect(app.page.getByLabel('Date of birth')).toBeVisible();

  expect(await findMentions(colony.context, identifiers)).toEqual([]);
  expect(await app.readStorage()).toEqual({});
  await runJobs();
  await assertInvariants(colony.context.db);
  expect(await colony.readCollection('pulses')).toMatchObject([
    { text: 'A pulse that stays.', replyCount: 1, reactionCounts: { calm: 1, sad: 0 } },
  ]);
  expect(await colony.readCollection('replies')).toMatchObject([{ text: 'A reply that stays.' }]);
  expect(await colony.readPublishedTiles()).toEqual({ [LONDON_TILE_ID]: { calm: 3 } });

  await app.signIn(member.email);
  await expect(app.getHeading('Pick a handle')).toBeVisible();
});

test('check 12: offline, Colony shows the saved pulses and Compose is disabled', async ({
  openApp,
}) => {
  const { reader } = await colony.createThread('Saved for later.');
  const app = await openApp(reader);
  await app.getText('Saved for later.').waitFor();
  await app.context.setOffline(true);

  await expect(app.getText('You are offline')).toBeVisible();
  await expect(app.getText('Saved for later.')).toBeVisible();
  await expect(app.getButton('New pulse')).toBeDisabled();
});
