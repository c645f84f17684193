import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ID } from '../config.js';
import { startProcess } from './processes.js';

const RULES_PATH = path.join(import.meta.dirname, '../../Backend/firestore.rules');
const FUNCTIONS_DIRECTORY = path.join(import.meta.dirname, '../functions');

function createFirebaseConfig({ host, ports, stateDirectory }) {
  const emulators = { ui: { enabled: false }, singleProjectMode: false };
  for (const name of ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks']) {
    emulators[name] = { host, port: ports[name] };
  }
  emulators.firestore.websocketPort = ports.firestoreWebsocket;
  return {
    firestore: { rules: RULES_PATH },
    functions: { source: path.relative(stateDirectory, FUNCTIONS_DIRECTORY), runtime: 'nodejs22' },
    emulators,
  };
}

/** Runs in `stateDirectory`, which also takes the CLI's log files. */
export async function spawnEmulators(options) {
  const { emulatorNames, ports, stateDirectory, onLine } = options;
  const config = JSON.stringify(createFirebaseConfig(options));
  await writeFile(path.join(stateDirectory, 'firebase.json'), config);

  const args = ['emulators:start', '--project', PROJECT_ID, '--only', emulatorNames.join(',')];
  return startProcess('firebase', args, {
    cwd: stateDirectory,
    onLine,
    env: {
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      GLOWWORM_SMTP_PORT: String(ports.smtp),
      GLOWWORM_STATE_DIRECTORY: stateDirectory,
    },
  });
}
