import { getTileCenter } from '@glowworm/domain/tiles';
import { PROJECT_ID } from '../../dev/config.js';
import { getServiceUrl } from './appStack.js';
import { extractCode, LONDON_TILE_ID } from './colony.js';
import { installFirestoreProbe } from './firestoreProbe.js';
import { requestJson } from './http.js';

const PHONE_POSITION = getTileCenter(LONDON_TILE_ID);

export function callDevConsole(route, body) {
  return requestJson(`${getServiceUrl('console')}/api/${route}`, body);
}

export async function readMailedCode(email) {
  const [message] = await callDevConsole(`mail?to=${encodeURIComponent(email)}`);
  return extractCode(message);
}

export async function resetStack() {
  await callDevConsole('clock', { now: null });
  await callDevConsole('smtp', { isDown: false });
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  await fetch(`${getServiceUrl('firestore')}/${projectPath}/databases/(default)/documents`, {
    method: 'DELETE',
  });
  await fetch(`${getServiceUrl('auth')}/${projectPath}/accounts`, { method: 'DELETE' });
}

/** One member's phone: a browser context with the app in it. */
export class AppPage {
  static async create(browser, contextOptions) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'UTC',
      geolocation: PHONE_POSITION,
      permissions: ['geolocation'],
      ...contextOptions,
    });
    await context.addInitScript(installFirestoreProbe);
    return new AppPage(await context.newPage());
  }

  constructor(page) {
    this.page = page;
    this.context = page.context();
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Ignores the screens that stay mounted behind the current one. */
  getText(text) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  getAlert(text) {
    return this.page.getByRole('alert').filter({ hasText: text });
  }

  getMapShapes() {
    return this.page.locator('.leaflet-interactive');
  }

  async tapButtons(...names) {
    for (const name of names) await this.getButton(name).last().click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  async openPulse(text) {
    await this.getText(text).click();
    await this.getHeading('Pulse').waitFor();
  }

  async draftPulse(text) {
    await this.tapButtons('New pulse');
    await this.getField('Your pulse').fill(text);
  }

  async sendReply(text) {
    await this.getField('Write a reply').fill(text);
    await this.tapButtons('Send reply');
  }

  loadApp() {
    return this.page.goto(getServiceUrl('app'));
  }

  async submitBirthDate(birthDate = '1990-05-01') {
    await this.page.getByLabel('Date of birth').fill(birthDate);
    await this.tapButtons('Continue');
  }

  async requestCode(email) {
    await this.getField('E-mail address').fill(email);
    await this.tapButtons('Send me a code');
  }

  async submitCode(email, formatCode = String) {
    await this.getField('Code').waitFor();
    await this.getField('Code').fill(formatCode(await readMailedCode(email)));
    await this.tapButtons('Sign in');
  }

  async signIn(email) {
    await this.submitBirthDate();
    await this.requestCode(email);
    await this.submitCode(email);
  }

  waitForCall(name) {
    return this.page.waitForResponse(
      (response) => response.url().endsWith(`/${name}`) && response.request().method() === 'POST',
    );
  }

  setForeground(isForeground) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  async runInBackground(operation) {
    await this.setForeground(false);
    await operation();
    await this.setForeground(true);
  }

  async scrollList(distance) {
    await this.page.mouse.move(160, 300);
    await this.page.mouse.wheel(0, distance);
  }

  readStorage() {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  countListeners() {
    return this.page.evaluate(() => window.firestoreProbe.listenerIds.size);
  }

  /** Returns the paths of the documents received since the last call. */
  takeDocumentPaths() {
    return this.page.evaluate(() => window.firestoreProbe.documentPaths.splice(0));
  }
}
