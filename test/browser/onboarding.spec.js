import { readFile } from 'node:fs/promises';
import { callDevConsole } from '../support/AppPage.js';
import { findMentions } from '../support/databaseScan.js';
import { colony, disconnectServices, expect, stateDirectory, test } from './fixtures.js';

const EMAIL = 'newcomer@example.com';

async function openAtCodeStep(openApp, email = EMAIL) {
  const app = await openApp();
  await app.submitBirthDate();
  await app.requestCode(email);
  return app;
}

test('a newcomer joins, posts, and sees a reaction and a reply arrive live', async ({
  openApp,
}) => {
  const app = await openAtCodeStep(openApp, ' Newcomer@Example.com ');
  await app.submitCode(EMAIL, (code) => ` ${code.slice(0, 4)} ${code.slice(4)} `);
  await app.tapButtons('suggest', 'Accept the rules and join');
  await app.draftPulse('<b>First</b> & quiet 🌙');
  await app.tapButtons('Send');
  await app.getHeading('Colony').waitFor();
  await app.openPulse('<b>First</b> & quiet 🌙');

  const otherApp = await openApp(await colony.createMember());
  await otherApp.openPulse('<b>First</b> & quiet 🌙');
  await otherApp.tapButtons('hopeful 0');
  await otherApp.sendReply('Welcome.');
  await expect(app.getButton('hopeful 1')).toBeDisabled();
  await expect(app.getText('Welcome.')).toBeVisible();
});

test('a wrong code keeps the member on Sign in, and a new one works', async ({ openApp }) => {
  const app = await openAtCodeStep(openApp);
  await app.submitCode(EMAIL, (code) => code.replace(/./, (digit) => (Number(digit) + 1) % 10));
  await expect(app.getAlert('That code is wrong, used or too old')).toBeVisible();

  await app.tapButtons('Send a new code');
  await app.getAlert('We sent you a new code.').waitFor();
  await app.submitCode(EMAIL);
  await expect(app.getHeading('Pick a handle')).toBeVisible();
});

test('Change address keeps what was typed', async ({ openApp }) => {
  const app = await openAtCodeStep(openApp);
  await app.tapButtons('Change address');
  await expect(app.getField('E-mail address')).toHaveValue(EMAIL);
});

test('a malformed address gets a message beside its field', async ({ openApp }) => {
  const app = await openAtCodeStep(openApp, 'newcomer@example');
  await expect(app.getAlert('Enter one address')).toBeVisible();
});

test('with SMTP down the app says so and stays on Sign in', async ({ openApp }) => {
  await callDevConsole('smtp', { isDown: true });
  const app = await openAtCodeStep(openApp);
  await expect(app.getAlert('We could not send the mail')).toBeVisible();
  await expect(app.getField('E-mail address')).toHaveValue(EMAIL);
});

test('the same code still signs in after Auth was unreachable', async ({ openApp }) => {
  const app = await openAtCodeStep(openApp);
  const reconnect = await disconnectServices(app, 'auth');
  await app.submitCode(EMAIL);
  await expect(app.getAlert('We could not reach Glowworm')).toBeVisible();
  await reconnect();
  await app.tapButtons('Sign in');
  await expect(app.getHeading('Pick a handle')).toBeVisible();
});

test('no address reaches Firestore, Auth or the logs of the functions', async ({ openApp }) => {
  await openApp(await colony.createMember({ email: EMAIL }));
  const log = await readFile(`${stateDirectory}/emulators.log`, 'utf8');
  expect(log).toContain('requestSignInCode');
  expect(log).not.toMatch(/example\.com/i);
  expect(await findMentions(colony.context, [EMAIL])).toEqual([]);
});

test('a taken handle gets a message beside its field', async ({ openApp }) => {
  await colony.createMember({ handle: 'moth_12' });
  const app = await openApp({ email: EMAIL });
  await app.getField('Handle').fill('@Moth_12');
  await app.tapButtons('Accept the rules and join');
  await expect(app.getAlert('That handle is taken')).toBeVisible();
});

test('someone without a handle can delete their account', async ({ openApp }) => {
  const app = await openApp({ email: EMAIL });
  await app.tapButtons('Delete everything');
  await app.getText('It happens at once').waitFor();
  await app.tapButtons('Delete everything');
  await expect(app.page.getByLabel('Date of birth')).toBeVisible();
  expect(await colony.countDocuments('users')).toBe(0);
});

test('help opens under age and offline, with a choice of country', async ({ openApp }) => {
  const app = await openApp();
  await app.getHeading('Glowworm').waitFor();
  await app.context.setOffline(true);
  await app.submitBirthDate(`${new Date().getUTCFullYear() - 10}-01-01`);
  await app.tapButtons('Need help now?');
  await expect(app.getButton('Call 116 123')).toBeVisible();

  await app.tapButtons(/Change country/);
  await app.page.getByRole('radio', { name: 'India' }).click();
  await expect(app.getButton('Call 14416')).toBeVisible();
});
