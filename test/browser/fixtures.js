import { rm } from 'node:fs/promises';
import { getRollCall } from '@glowworm/domain/rollCall';
import { DAY_MS } from '@glowworm/domain/time';
import { test as baseTest, expect } from '@playwright/test';
import { getFunctionUrl } from '../../dev/config.js';
import { createDevContext } from '../../dev/stack/devContext.js';
import { AppPage, callDevConsole, resetStack } from '../support/AppPage.js';
import { APP_PORTS } from '../support/appStack.js';
import { createColony } from '../support/colony.js';

export const stateDirectory = process.env.GLOWWORM_STATE_DIRECTORY;
const context = createDevContext({ stateDirectory, smtpPort: APP_PORTS.smtp });

/** Sets up and inspects the stack's database from outside the app. */
export const colony = createColony(context);

export const test = baseTest.extend({
  /** `openApp(member)` gives a phone on Colony, and `openApp()` one on the Age gate. */
  openApp: async ({ browser }, provideFixture) => {
    await resetStack();
    await rm(`${stateDirectory}/pushes.jsonl`, { force: true });
    const apps = [];
    const pageErrors = [];

    await provideFixture(async (member, { phoneTime, ...contextOptions } = {}) => {
      const app = await AppPage.create(browser, contextOptions);
      apps.push(app);
      app.page.on('pageerror', (error) => pageErrors.push(error));
      if (phoneTime) await app.page.clock.install({ time: phoneTime });
      await app.loadApp();
      if (member) await app.signIn(member.email);
      if (member?.handle) await app.getHeading('Colony').waitFor();
      return app;
    });

    await Promise.all(apps.map((app) => app.context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** 21:00 UTC, one to two days ahead: the dev clock moves only forward. */
export const ROLL_CALL_TIME = getRollCall(Date.now() + DAY_MS, 'UTC').nextOpensAt;

export function setServerTime(epochMs) {
  return callDevConsole('clock', { now: new Date(epochMs) });
}

export const runJobs = () => callDevConsole('jobs', {});

/** Calls a function over HTTP with the app's own token. Resolves to the refusal's details. */
export async function forceCall(app, name, data) {
  const storage = await app.readStorage();
  const authKey = Object.keys(storage).find((key) => key.startsWith('firebase:authUser'));
  const { accessToken } = JSON.parse(storage[authKey]).stsTokenManager;
  const response = await app.context.request.post(getFunctionUrl(APP_PORTS, name), {
    headers: { Authorization: `Bearer ${accessToken}` },
    data: { data },
  });
  return (await response.json()).error?.details;
}

export function matchService(...names) {
  return (url) => names.some((name) => Number(url.port) === APP_PORTS[name]);
}

/** Returns a function that reconnects the services. */
export async function disconnectServices(app, ...names) {
  const matcher = matchService(...names);
  await app.page.route(matcher, (route) => route.abort());
  return () => app.page.unroute(matcher);
}

export { expect };
