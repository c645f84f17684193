import { MINUTE_MS, SECOND_MS } from '@glowworm/domain/time';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { listenToFirestore } from './firestoreListener';
import { createResilientListener } from './resilientListener';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
const TIMEOUTS_MS = { deleteAccount: 2 * MINUTE_MS, exportAccount: 2 * MINUTE_MS };

/**
 * @typedef {object} PushChannel
 * @property {() => Promise<string | null>} register Resolves to this device's opaque endpoint.
 * @property {(listener: Function) => () => void} onMessage Calls `listener` with
 *   `{ pulseId, replyId, wasTapped }` for each push, and returns a function that unsubscribes.
 * @property {() => Promise<void>} unregister
 */

/** `parts.pushChannel` is a PushChannel, or null when the entry has none. */
export function createServices({ firebase: { auth, db, functions }, ...parts }) {
  return {
    ...parts,
    async callFunction(name, input = {}) {
      const timeout = TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS;
      return (await httpsCallable(functions, name, { timeout })(input)).data;
    },
    subscribe: (request, handlers) =>
      createResilientListener((observer) => listenToFirestore(db, request, observer), handlers),
    async reconnectFirestore() {
      await disableNetwork(db);
      await enableNetwork(db);
    },
    signIn: (token) => signInWithCustomToken(auth, token),
    signOut: () => signOut(auth),
    watchUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
