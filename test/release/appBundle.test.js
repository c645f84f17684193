import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBundleFile, runInFrontend } from '../support/releaseBuild.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';

const DEV_SOURCE =
  /^\/(\.\.\/)*(dev|test)\/|leaflet|world-atlas|expo-notifications|react-native-web\//;
const TRACKER =
  /\banalytics|crashlytics|sentry|bugsnag|amplitude|mixpanel|admob|mobile-ads|@firebase\/(performance|messaging|installations)|expo-(insights|updates)/i;

// The same export as `npm run build`, left as text so that it can be searched.
const outputDirectory = createTemporaryDirectory();
await runInFrontend('expo', [
  'export',
  '--no-bytecode',
  '--no-minify',
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);

for (const platform of ['ios', 'android']) {
  const bundle = String(await readBundleFile(outputDirectory, platform, '.js'));
  const { sources } = JSON.parse(await readBundleFile(outputDirectory, platform, '.map'));

  test(`the ${platform} bundle is built from the production entry`, () => {
    assert.ok(sources.includes('/Frontend/index.js'));
  });

  test(`the ${platform} bundle holds nothing from dev/`, () => {
    assert.deepEqual(
      sources.filter((source) => DEV_SOURCE.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle holds no test login or demo project`, () => {
    assert.equal(bundle.match(/glowworm\.test|demo-glowworm/)?.[0], undefined);
  });

  test(`the ${platform} bundle holds no analytics, crash or ad code`, () => {
    assert.deepEqual(
      sources.filter((source) => TRACKER.test(source)),
      [],
    );
  });

  test(`${platform} links no native module of dev/ and no tracker`, async () => {
    const { stdout } = await runInFrontend('expo-modules-autolinking', [
      'resolve',
      '--platform',
      platform,
      '--json',
    ]);
    const names = JSON.parse(stdout).modules.map((module) => module.packageName);
    assert.ok(names.includes('expo-location'));
    assert.deepEqual(
      names.filter((name) => DEV_SOURCE.test(name) || TRACKER.test(name)),
      [],
    );
  });
}
