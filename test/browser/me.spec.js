import { readFile } from 'node:fs/promises';
import { writePulses, writeReplies } from '../support/bulkData.js';
import { colony, expect, test } from './fixtures.js';

const readUser = (member) => colony.readDocument(`users/${member.id}`);

async function openMe(openApp, member) {
  const app = await openApp(member);
  await app.openTab('Me');
  return app;
}

for (const earlierReplyCount of [15, 200]) {
  test(`a notification opens at its reply, after ${earlierReplyCount} earlier ones`, async ({
    openApp,
  }) => {
    const thread = await colony.createThread();
    await writeReplies(colony.context, thread, earlierReplyCount);
    await thread.reader.createReply(thread.pulseId, 'The latest reply.');
    const app = await openApp(thread.author);
    await app.tapButtons('Notifications, some unread');
    await app.openPulse('The latest reply.');
    await expect(app.getText('The latest reply.')).toBeInViewport();
  });
}

test("reading a notification clears the bell's dot", async ({ openApp }) => {
  const { author, reader, pulseId } = await colony.createThread();
  await reader.createReply(pulseId, 'Read me.');
  const app = await openApp(author);
  await app.tapButtons('Notifications, some unread');
  await app.openPulse('Read me.');
  await app.tapButtons('Back', 'Back');
  await expect(app.getButton('Notifications')).toBeVisible();
});

test('the notifications toggle is saved', async ({ openApp }) => {
  const member = await colony.createMember();
  const app = await openMe(openApp, member);
  await app.page.getByRole('switch', { name: 'Notify me of replies' }).uncheck();
  await expect.poll(() => readUser(member)).toMatchObject({ notifyReplies: false });
});

test('a pulse can be deleted from Me', async ({ openApp }) => {
  const app = await openMe(openApp, (await colony.createThread()).author);
  await app.tapButtons('Delete pulse', 'Delete');
  await expect(app.getText('Nothing yet.')).toBeVisible();
});

test('a reply can be deleted where it stands', async ({ openApp }) => {
  const { reader, pulseId } = await colony.createThread('A pulse.');
  await reader.createReply(pulseId);
  const app = await openApp(reader);
  await app.openPulse('A pulse.');
  await app.tapButtons(/Options for the reply/, 'Delete reply', 'Delete');
  await expect(app.getText('No replies yet.')).toBeVisible();
});

test('the settings stay in view for a member with 500 pulses', async ({ openApp }) => {
  const member = await colony.createMember();
  await writePulses(colony.context, member, 500);
  const app = await openMe(openApp, member);
  await app.getButton('See all your pulses').waitFor();
  await expect(app.getButton('Everything we hold')).toBeInViewport();
});

test('Everything we hold can be saved as JSON', async ({ openApp }) => {
  const { author } = await colony.createThread('Mine to keep.');
  const app = await openMe(openApp, author);
  await app.tapButtons('Everything we hold');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButtons('Save or share as JSON'),
  ]);
  expect(JSON.parse(await readFile(await download.path()))).toMatchObject({
    account: { handle: author.handle },
    pulses: [{ text: 'Mine to keep.' }],
  });
});

test('signing out clears the saved feed and drafts', async ({ openApp }) => {
  const app = await openApp((await colony.createThread()).reader);
  await app.draftPulse('A private draft.');
  await app.tapButtons('Close');
  await app.openTab('Me');
  await app.tapButtons('Sign out', 'Sign out');
  await app.page.getByLabel('Date of birth').waitFor();
  expect(await app.readStorage()).toEqual({});
});

test('signing out unregisters the push endpoint', async ({ openApp }) => {
  const member = await colony.createMember();
  const app = await openMe(openApp, member);
  await expect.poll(() => readUser(member)).toMatchObject({ pushEndpoint: expect.any(String) });
  await app.tapButtons('Sign out', 'Sign out');
  await expect.poll(() => readUser(member)).toMatchObject({ pushEndpoint: null });
});

test('a deletion elsewhere returns this device to the Age gate, wiped', async ({ openApp }) => {
  const member = await colony.createMember();
  const app = await openApp(member);
  await member.call('deleteAccount', { handle: member.handle });
  await app.page.getByLabel('Date of birth').waitFor();
  expect(await app.readStorage()).toEqual({});
});
