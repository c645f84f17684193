import { AxeBuilder } from '@axe-core/playwright';
import { getPolicies } from '@glowworm/domain/policies';
import { CONTACT_EMAIL, getFunctionUrl } from '../../dev/config.js';
import { readMailedCode } from '../support/AppPage.js';
import { APP_PORTS } from '../support/appStack.js';
import { findMentions } from '../support/databaseScan.js';
import { colony, expect, test } from './fixtures.js';

const PAGES_URL = getFunctionUrl(APP_PORTS, 'pages');

async function openPage(openApp, title) {
  const app = await openApp();
  await app.page.goto(PAGES_URL);
  await app.page.getByRole('link', { name: title }).click();
  await app.getHeading(title).waitFor();
  return app;
}

for (const { title, sections } of getPolicies(CONTACT_EMAIL)) {
  test(`the ${title} page shows the app's text, with no axe violation`, async ({ openApp }) => {
    const { page } = await openPage(openApp, title);
    await expect(page.locator('main p')).toHaveText(
      sections.flatMap((section) => section.paragraphs),
    );
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}

test('an account can be deleted by mailed code, without the app', async ({ openApp }) => {
  const { author, pulseId } = await colony.createThread();
  const app = await openPage(openApp, 'Delete your account');
  await app.requestCode(author.email);
  await app.getField('Code').waitFor();
  await app.getField('Code').fill(await readMailedCode(author.email));
  await app.tapButtons('Delete everything');

  await expect(app.getText('Your account and everything in it are gone.')).toBeVisible();
  expect(await findMentions(colony.context, [author.id, author.handle, pulseId])).toEqual([]);
});

test('a sign-in code cannot delete an account', async ({ openApp }) => {
  const app = await openApp();
  const member = await colony.createMember();
  const { challengeId } = await member.call('requestSignInCode', {
    email: member.email,
    adult: true,
  });
  const form = { challengeId, code: await readMailedCode(member.email) };
  const response = await app.context.request.post(`${PAGES_URL}/delete-account`, { form });

  expect(await response.text()).toContain('That code is wrong');
  expect(await colony.countDocuments('users')).toBe(1);
});

test('markup typed as an address comes back as text', async ({ openApp }) => {
  const app = await openPage(openApp, 'Delete your account');
  await app.requestCode('"><b>owl</b>');
  await expect(app.getAlert('Enter one address')).toBeVisible();
  await expect(app.getField('E-mail address')).toHaveValue('"><b>owl</b>');
});
