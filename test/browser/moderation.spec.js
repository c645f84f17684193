import { setRole } from '@glowworm/backend/src/services/moderation/roles.js';
import { colony, expect, test } from './fixtures.js';

const TEXT = 'Words in question.';

async function openQueue(openApp) {
  const moderator = await colony.createModerator();
  const app = await openApp(moderator);
  await app.openTab('Me, reports are waiting');
  await app.tapButtons(/Moderation queue/);
  return app;
}

async function createReportedThread(reason) {
  const thread = await colony.createThread(TEXT);
  await thread.reader.fileReport('pulse', thread.pulseId, reason);
  return thread;
}

test('three reports make a pulse vanish for a fourth member, saved feed included', async ({
  openApp,
}) => {
  const { reader } = await colony.createThread(TEXT);
  const readerApp = await openApp(reader);
  await readerApp.getText(TEXT).waitFor();

  for (const reporter of await colony.createMembers(3)) {
    await expect(readerApp.getText(TEXT)).toBeVisible();
    const app = await openApp(reporter);
    await app.openPulse(TEXT);
    await app.tapButtons('Report', /^Spam/);
    await app.getAlert('A moderator will look').waitFor();
  }
  await expect(readerApp.getText(TEXT)).toBeHidden();
  expect(JSON.stringify(await readerApp.readStorage())).not.toContain(TEXT);
});

test('an open screen says that a hidden pulse is gone, and keeps the reply', async ({
  openApp,
}) => {
  const { reader, pulseId } = await colony.createThread(TEXT);
  const app = await openApp(reader);
  await app.openPulse(TEXT);
  await app.getField('Write a reply').fill('Half a thou');
  await colony.hidePost('pulse', pulseId);

  await expect(app.getText('This pulse is gone')).toBeVisible();
  await expect(app.getField('Write a reply')).toHaveValue('Half a thou');
  await expect(app.getButton('Send reply')).toBeDisabled();
});

test('a hidden reply vanishes for others, and its author sees it under review', async ({
  openApp,
}) => {
  const { author, reader, pulseId } = await colony.createThread(TEXT);
  const replyId = await reader.createReply(pulseId, 'A sharp reply.');
  const [authorApp, replierApp] = [await openApp(author), await openApp(reader)];
  await Promise.all([authorApp.openPulse(TEXT), replierApp.openPulse(TEXT)]);
  for (const reporter of await colony.createMembers(2)) await reporter.fileReport('reply', replyId);
  await authorApp.tapButtons(/Options for the reply/, 'Report', /^Hate/);

  await expect(authorApp.getText('A sharp reply.')).toBeHidden();
  await expect(replierApp.getText('Under review')).toBeVisible();
});

test('Dismiss brings a hidden pulse back', async ({ openApp }) => {
  const { reader, pulseId } = await colony.createThread(TEXT);
  await colony.hidePost('pulse', pulseId);
  const readerApp = await openApp(reader);
  const moderatorApp = await openQueue(openApp);
  await moderatorApp.tapButtons('Dismiss');

  await expect(moderatorApp.getText('Nothing is waiting')).toBeVisible();
  await expect(readerApp.getText(TEXT)).toBeVisible();
});

test('Remove takes a pulse from everyone, and tells its author why', async ({ openApp }) => {
  const { author } = await createReportedThread('spam');
  const authorApp = await openApp(author);
  await (await openQueue(openApp)).tapButtons('Remove');

  await expect(authorApp.getText('All is quiet')).toBeVisible();
  await authorApp.openTab('Me');
  await expect(authorApp.getText(/A moderator removed your pulse of .+ as spam/)).toBeVisible();
  await expect(authorApp.getText(TEXT)).toBeHidden();
});

test('a suspended author can read but not post, until the suspension is lifted', async ({
  openApp,
}) => {
  const { author, reader } = await createReportedThread();
  await reader.createPulse('Still readable.');
  const authorApp = await openApp(author);
  const moderatorApp = await openQueue(openApp);
  await moderatorApp.tapButtons('Suspend handle', 'Permanent', 'Suspend permanently');
  await moderatorApp.getText('Nothing is waiting').waitFor();

  await expect(authorApp.getText('Still readable.')).toBeVisible();
  await authorApp.tapButtons('New pulse');
  await expect(authorApp.getText('Your handle is suspended for good.')).toBeVisible();
  await expect(authorApp.getText('write to hello@glowworm.test')).toBeVisible();
  await expect(authorApp.getField('Your pulse')).not.toBeEditable();

  await moderatorApp.tapButtons('Back', 'Suspended handles', `Lift ${author.handle}`);
  await expect(authorApp.getField('Your pulse')).toBeEditable();
});

test('the queue lists self-harm first, then the oldest', async ({ openApp }) => {
  const { author, reader } = await createReportedThread('spam');
  await reader.fileReport('pulse', await author.createPulse('Newer.'), 'hate');
  await reader.fileReport('pulse', await author.createPulse('Urgent.'), 'self_harm');
  const app = await openQueue(openApp);
  await expect(app.page.getByRole('article')).toContainText(['Urgent.', TEXT, 'Newer.']);
});

test('the second of two moderators is told, and changes nothing', async ({ openApp }) => {
  const { pulseId } = await createReportedThread();
  const otherModerator = await colony.createModerator();
  const app = await openQueue(openApp);
  await app.page.route('**/resolveReports', async (route) => {
    await otherModerator.call('resolveReports', {
      targetType: 'pulse',
      targetId: pulseId,
      action: 'dismiss',
    });
    await route.continue();
  });
  await app.tapButtons('Suspend handle', '7 days');
  await expect(app.getAlert('Another moderator decided first')).toBeVisible();
  expect(await colony.countDocuments('suspensions')).toBe(0);
});

test('a granted or revoked role shows at once', async ({ openApp }) => {
  const member = await colony.createMember();
  const app = await openApp(member);
  await app.openTab('Me');
  await setRole(colony.context, member.handle, 'moderator');
  await app.tapButtons('Moderation queue');
  await setRole(colony.context, member.handle, 'member');
  await expect(app.getHeading(member.handle)).toBeVisible();
  await expect(app.getButton('Moderation queue')).toBeHidden();
});

test("a blocked handle's words vanish, and return after unblocking", async ({ openApp }) => {
  const { author, reader } = await colony.createThread(TEXT);
  const app = await openApp(reader);
  await app.tapButtons(/Options for the pulse/, `Block ${author.handle}`, 'Block');
  await expect(app.getText('All is quiet')).toBeVisible();

  await app.openTab('Me');
  await app.tapButtons('Blocked handles', `Unblock ${author.handle}`, 'Back');
  await app.openTab('Colony');
  await expect(app.getText(TEXT)).toBeVisible();
});

test('a self-harm report offers help to the reporter', async ({ openApp }) => {
  const { reader } = await colony.createThread(TEXT);
  const app = await openApp(reader);
  await app.tapButtons(/Options for the pulse/, 'Report', /^Self-harm/, 'Need help now?');
  await expect(app.getText('Nobody watches Glowworm live')).toBeVisible();
});

test('a self-harm report offers help to the author until they dismiss it', async ({ openApp }) => {
  const app = await openApp((await createReportedThread('self_harm')).author);
  await expect(app.getButton('Need help now?')).toBeVisible();
  await app.tapButtons('Not now');
  await expect(app.getButton('Need help now?')).toBeHidden();
});
