import { HOUR_MS, SECOND_MS } from '@glowworm/domain/time';
import { writePulses, writeReplies } from '../support/bulkData.js';
import { countCardRenders, installRenderCounter } from '../support/renderCounter.js';
import { colony, expect, ROLL_CALL_TIME, setServerTime, test } from './fixtures.js';

async function openFeed(openApp, pulseCount) {
  const [author, reader] = await colony.createMembers(2);
  const pulseIds = await writePulses(colony.context, author, pulseCount);
  const app = await openApp(reader);
  await app.getText('Pulse 0.').waitFor();
  return { app, author, reader, pulseIds };
}

/** Scrolls until `endText` is on screen, and returns the matches of `rowText` in the order seen. */
async function scrollToText(app, endText, rowText = endText) {
  const seenTexts = new Set();
  await expect(async () => {
    (await app.getText(rowText).allTextContents()).forEach((text) => seenTexts.add(text));
    await app.scrollList(500);
    await expect(app.getText(endText)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  return [...new Set([...seenTexts, ...(await app.getText(rowText).allTextContents())])];
}

const listNumberedTexts = (noun, count) =>
  Array.from({ length: count }, (_, index) => `${noun} ${index}.`);

test('opening Colony reads one page of pulses', async ({ openApp }) => {
  const { app } = await openFeed(openApp, 100);
  const paths = await app.takeDocumentPaths();
  expect(paths.filter((path) => path.startsWith('pulses/'))).toHaveLength(20);
});

test('scrolling shows every pulse in order, with bounded rows and listeners', async ({
  openApp,
}) => {
  const { app } = await openFeed(openApp, 100);
  const texts = await scrollToText(
    app,
    'That is everything from the last 48 hours.',
    /^Pulse \d+\.$/,
  );
  expect(texts).toEqual(listNumberedTexts('Pulse', 100));
  expect(await app.page.getByRole('article').count()).toBeLessThan(40);
  await expect.poll(() => app.countListeners()).toBeLessThanOrEqual(8);
});

test('a new pulse does not move the list under a reader who has scrolled', async ({ openApp }) => {
  const { app, author } = await openFeed(openApp, 30);
  await app.getText('Pulse 6.').scrollIntoViewIfNeeded();
  await expect(app.getText('Pulse 0.')).not.toBeInViewport();
  const position = await app.getText('Pulse 6.').boundingBox();

  await author.createPulse('Just arrived.');
  await app.getButton('New pulses').waitFor();
  expect(await app.getText('Pulse 6.').boundingBox()).toEqual(position);
  await app.tapButtons('New pulses');
  await expect(app.getText('Just arrived.')).toBeInViewport();
});

test('a busy feed stops moving and offers the rest', async ({ openApp }) => {
  const { app } = await openFeed(openApp, 1);
  const [lastAuthor, ...authors] = await colony.createMembers(20);
  for (const author of authors) {
    await author.createPulse(`From ${author.handle}.`);
    await app.getText(`From ${author.handle}.`).waitFor();
  }
  await lastAuthor.createPulse('Withheld.');
  await app.getButton('New pulses').waitFor();
  await expect(app.getText('Withheld.')).toBeHidden();
  await app.tapButtons('New pulses');
  await expect(app.getText('Withheld.')).toBeVisible();
});

test('one changed pulse re-renders one card', async ({ openApp }) => {
  const { app, reader, pulseIds } = await openFeed(openApp, 4);
  await app.context.addInitScript(installRenderCounter);
  await app.page.reload();
  await app.getText('Pulse 3.').waitFor();

  await reader.call('react', { pulseId: pulseIds[1], feeling: 'sad' });
  await app.page.getByRole('img', { name: 'sad 1' }).waitFor();
  expect(await countCardRenders(app.page)).toBe(1);
});

test('a pulse leaves Colony after 48 hours and stays on Me', async ({ openApp }) => {
  const { author } = await colony.createThread('Two days ago.');
  await setServerTime(Date.now() + 48.1 * HOUR_MS);
  const app = await openApp(author);
  await expect(app.getText('All is quiet')).toBeVisible();
  await app.openTab('Me');
  await expect(app.getText('Two days ago.')).toBeVisible();
});

test('the counter rolls over at midnight while the app is open', async ({ openApp }) => {
  const midnight = ROLL_CALL_TIME + 3 * HOUR_MS;
  await setServerTime(midnight - HOUR_MS);
  const { author } = await colony.createThread();
  const app = await openApp(author);
  await expect(app.getText('Pulses left today: 4/5')).toBeVisible();

  await app.runInBackground(() => setServerTime(midnight - 3 * SECOND_MS));
  await expect(app.getText('Pulses left today: 5/5')).toBeVisible();
});

test('no listener stays open in the background, and the feed catches up after it', async ({
  openApp,
}) => {
  const { app, author } = await openFeed(openApp, 1);
  expect(await app.countListeners()).toBeGreaterThan(0);
  await app.runInBackground(async () => {
    await expect.poll(() => app.countListeners()).toBe(0);
    await author.createPulse('While away.');
  });
  await expect(app.getText('While away.')).toBeVisible();
});

test('replies page in, oldest first', async ({ openApp }) => {
  const thread = await colony.createThread('A long thread.');
  await writeReplies(colony.context, thread, 45);
  const app = await openApp(thread.author);
  await app.openPulse('A long thread.');
  await app.getText('Reply 0.').waitFor();
  expect(await scrollToText(app, 'That is every reply so far.', /^Reply \d+\.$/)).toEqual(
    listNumberedTexts('Reply', 45),
  );
});

test('Compose counts what a person sees as one character', async ({ openApp }) => {
  const app = await openApp(await colony.createMember());
  await app.draftPulse('👩‍👩‍👧‍👦'.repeat(280));
  await expect(app.getText('280/280')).toBeVisible();
  await expect(app.getButton('Send')).toBeEnabled();
});

test('Compose says when a pulse is too long', async ({ openApp }) => {
  const app = await openApp(await colony.createMember());
  await app.draftPulse('a'.repeat(281));
  await expect(app.getAlert('more than 280 characters')).toBeVisible();
  await expect(app.getButton('Send')).toBeDisabled();
});

test('a draft with a phone number gets one question, and can still be sent', async ({
  openApp,
}) => {
  const app = await openApp(await colony.createMember());
  await app.draftPulse('Ring me on 07700 900123');
  await app.tapButtons('Send');
  await expect(app.getText('It seems to hold a phone number')).toBeVisible();
  expect(await colony.countDocuments('pulses')).toBe(0);

  await app.tapButtons('Send anyway');
  await expect.poll(() => colony.countDocuments('pulses')).toBe(1);
});
