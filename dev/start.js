import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { getFunctionUrl, LOOPBACK_HOST, TEST_LOGINS } from './config.js';
import { seedColony } from './seed/seedColony.js';
import { startJobTimers } from './stack/jobRunner.js';
import { startProcess } from './stack/processes.js';
import { runWithStack } from './stack/Stack.js';

const WARMED_FUNCTIONS = [
  'requestSignInCode',
  'confirmSignInCode',
  'claimHandle',
  'updateSettings',
  'createPulse',
  'createReply',
  'react',
  'rollCallCheckIn',
];

const { values: flags } = parseArgs({ options: { lan: { type: 'boolean' } } });

function printErrorLine(line) {
  if (/Error|ERROR|failed/.test(line)) console.error(line);
}

async function startApp(stack) {
  const args = ['start', '--port', String(stack.ports.app), flags.lan ? '--lan' : '--localhost'];
  const expo = stack.addService(
    startProcess('expo', args, {
      cwd: import.meta.dirname,
      preferLocal: true,
      onLine: printErrorLine,
      // Makes "localhost" mean 127.0.0.1, where the other services listen.
      env: { NODE_OPTIONS: '--dns-result-order=ipv4first' },
    }),
  );
  await expo.waitForOutput('Waiting on');

  // Builds the bundle now, so that the first page load is quick.
  const appUrl = `http://${LOOPBACK_HOST}:${stack.ports.app}`;
  const [, bundlePath] = (await (await fetch(appUrl)).text()).match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
  return expo;
}

function printInstructions({ ports }) {
  console.log(`
Glowworm is running.

  App            http://${LOOPBACK_HOST}:${ports.app}
  Dev console    http://${LOOPBACK_HOST}:${ports.console}
  Public pages   ${getFunctionUrl(ports, 'pages')}

Sign in with any address, or as ${TEST_LOGINS.member} or ${TEST_LOGINS.moderator}.
The code arrives in the dev console's inbox. Ctrl-C stops everything.`);

  if (!flags.lan) return;
  Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .forEach(({ address }) => console.log(`On a phone, open exp://${address}:${ports.app}`));
}

const host = flags.lan ? '0.0.0.0' : LOOPBACK_HOST;
await runWithStack({ host, onLine: printErrorLine }, async (stack) => {
  console.log('Starting the emulators…');
  const emulators = await stack.startBackend();

  console.log('Seeding the colony and building the app…');
  const [expo] = await Promise.all([
    startApp(stack),
    seedColony(stack.context),
    stack.warmFunctions(WARMED_FUNCTIONS),
  ]);
  stack.addService(startJobTimers(stack.context));
  stack.isReady = true;
  printInstructions(stack);

  await Promise.race([emulators.exited, expo.exited]);
  throw new Error('The emulators or the Expo server exited unexpectedly.');
});
