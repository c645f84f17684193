import { createContext } from '@glowworm/backend/src/core/context.js';
import { createSmtpMailer } from '@glowworm/backend/src/core/smtpMailer.js';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { CONTACT_EMAIL, LOOPBACK_HOST, PROJECT_ID } from '../config.js';
import { createFileClock } from './fileClock.js';
import { createFilePushChannel } from './filePushChannel.js';

// Without this, firebase-admin probes the cloud metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';

export const DEV_SETTINGS = {
  addressSecret: 'a-secret-for-the-local-emulators-only',
  callerCodeLimitPerHour: 1000,
  contactEmail: CONTACT_EMAIL,
};

/** The environment that points firebase-admin at the emulators. */
export function getEmulatorEnv(ports) {
  return {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    GCLOUD_PROJECT: PROJECT_ID,
  };
}

export function createDevContext({ stateDirectory, smtpPort }) {
  const app = initializeApp({ projectId: PROJECT_ID });
  return createContext({
    db: getFirestore(app),
    auth: getAuth(app),
    clock: createFileClock(`${stateDirectory}/clock-offset`),
    mailer: createSmtpMailer({ host: LOOPBACK_HOST, port: smtpPort, from: 'codes@glowworm.test' }),
    pushChannel: createFilePushChannel(`${stateDirectory}/pushes.jsonl`),
    settings: DEV_SETTINGS,
  });
}
