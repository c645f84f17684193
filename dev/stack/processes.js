import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 180_000;

/** Turns off the telemetry, update checks and metadata probe of the Expo and Firebase tools. */
export const OFFLINE_ENV = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

export function startProcess(command, args, { env, onLine, ...options }) {
  // Detached, so that Ctrl-C reaches it once, through `stop`: on a second signal the Firebase CLI
  // exits without stopping its emulators.
  const subprocess = execa(command, args, {
    detached: true,
    all: true,
    buffer: false,
    reject: false,
    stdin: 'ignore',
    env: { ...OFFLINE_ENV, ...env },
    ...options,
  });
  const lines = [];
  let hasExited = false;

  async function readUntilExit() {
    for await (const line of subprocess.iterable({ from: 'all' })) {
      lines.push(line);
      onLine?.(line);
    }
    hasExited = true;
  }
  const exited = readUntilExit();

  return {
    exited,
    async waitForOutput(expectedText) {
      const deadline = Date.now() + STARTUP_TIMEOUT_MS;
      while (!lines.some((line) => line.includes(expectedText))) {
        if (hasExited || Date.now() > deadline) {
          throw new Error(`"${command}" did not start. Its output:\n${lines.join('\n')}`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
    stop() {
      subprocess.kill('SIGINT');
      return exited;
    },
  };
}
