import assert from 'node:assert/strict';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { execa } from 'execa';
import { runInFrontend } from '../support/releaseBuild.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';

const { stdout } = await runInFrontend('expo', ['config', '--type', 'introspect', '--json'], {
  EXPO_PUBLIC_ANDROID_MAPS_KEY: 'android-key',
  EXPO_PUBLIC_IOS_MAPS_KEY: 'ios-key',
});
const { android, ios } = JSON.parse(stdout)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test('Android asks only for the internet and coarse location', () => {
  const permissions = manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
  assert.deepEqual(permissions.sort(), [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.INTERNET',
  ]);
});

test('Android backup is off', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('iOS asks only for location while in use', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) =>
    /UsageDescription|BackgroundModes/.test(key),
  );
  assert.deepEqual(keys, ['NSLocationWhenInUseUsageDescription']);
});

test('iOS location is approximate', () => {
  assert.equal(ios.infoPlist.NSLocationDefaultAccuracyReduced, true);
});

test('the Maps keys reach the native projects', () => {
  assert.ok(application['meta-data'].some((entry) => entry.$['android:value'] === 'android-key'));
  assert.equal(ios.infoPlist.GMSApiKey, 'ios-key');
});

test('the build stops and names a missing setting', async () => {
  await assert.rejects(runInFrontend('npm', ['run', 'build'], { EXPO_PUBLIC_CONTACT_EMAIL: '' }), {
    stderr: /Set EXPO_PUBLIC_CONTACT_EMAIL in Frontend\/\.env/,
  });
});

test('a copy of .env.example satisfies the settings check', async () => {
  const cwd = createTemporaryDirectory();
  await copyFile('Frontend/.env.example', `${cwd}/.env`);
  await assert.doesNotReject(execa('node', [path.resolve('scripts/checkAppSettings.js')], { cwd }));
});
