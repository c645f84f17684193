import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { invokeCallable } from '@glowworm/backend/src/api/callables.js';
import { createContext } from '@glowworm/backend/src/core/context.js';
import { createSmtpMailer } from '@glowworm/backend/src/core/smtpMailer.js';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST } from '../../dev/config.js';
import { DEV_SETTINGS } from '../../dev/stack/devContext.js';
import { runAllJobs } from '../../dev/stack/jobRunner.js';
import { startSmtpInbox } from '../../dev/stack/smtpInbox.js';
import { createColony } from './colony.js';

const START_TIME = '2027-01-07T12:00:00Z';

function createMovableClock(isoTime) {
  let offsetMs = Date.parse(isoTime) - Date.now();
  return {
    now: () => Date.now() + offsetMs,
    setTime(nextIsoTime) {
      offsetMs = Date.parse(nextIsoTime) - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** Runs the services in-process, on an empty emulator project and a real SMTP server. */
export async function startTestBackend({ smtpOptions, projectId = `demo-${randomUUID()}` } = {}) {
  assert.ok(process.env.FIRESTORE_EMULATOR_HOST, 'Run through test/support/runWithEmulators.js.');
  const app = initializeApp({ projectId }, randomUUID());
  const inbox = await startSmtpInbox(0, smtpOptions);
  const clock = createMovableClock(START_TIME);
  const pushes = [];
  const context = createContext({
    db: getFirestore(app),
    auth: getAuth(app),
    clock,
    mailer: createSmtpMailer({ host: LOOPBACK_HOST, port: inbox.port, from: 'codes@example.com' }),
    pushChannel: { send: async (endpoint, message) => pushes.push({ endpoint, ...message }) },
    settings: { ...DEV_SETTINGS },
  });

  return {
    ...createColony(context),
    projectId,
    clock,
    inbox,
    pushes,
    callSignedOut: (name, data, ipAddress = '192.0.2.1') =>
      invokeCallable(context, name, { data, ipAddress }),
    runJobs: () => runAllJobs(context),
    stop: () => Promise.all([inbox.stop(), deleteApp(app)]),
  };
}

/** Starts a backend that stops when the test `t` ends. */
export async function createBackend(t, options) {
  const backend = await startTestBackend(options);
  t.after(backend.stop);
  return backend;
}

export function assertRefused(promise, code, details = {}) {
  return assert.rejects(promise, { details: { code, ...details } });
}

/** Counts settled calls by refusal code, and successes as `OK`. */
export async function countOutcomes(promises) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(promises)) {
    const outcome = reason ? (reason.details?.code ?? reason.message) : 'OK';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
