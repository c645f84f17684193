import { readFile } from 'node:fs/promises';
import { after } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { startTestBackend } from '../support/testBackend.js';

setLogLevel('silent');

export const backend = await startTestBackend();
// Rules always use the real time.
backend.clock.setTime(new Date().toISOString());

const rules = await readFile(new URL('../../Backend/firestore.rules', import.meta.url), 'utf8');
const environment = await initializeTestEnvironment({
  projectId: backend.projectId,
  firestore: { rules },
});
after(() => Promise.all([environment.cleanup(), backend.stop()]));

/** Returns a client Firestore for `member`, or a signed-out one for null. */
export function connectAs(member, provider = 'custom') {
  const caller = member
    ? environment.authenticatedContext(member.id, { firebase: { sign_in_provider: provider } })
    : environment.unauthenticatedContext();
  return caller.firestore();
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
