import { SECOND_MS } from '@glowworm/domain/time';

const STALL_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * SECOND_MS;

/**
 * Keeps `listen(observer)` running, since a Firestore listener never resumes after an error.
 * `onStallChange` reports whether the server has been silent for too long. When `onDenied` is
 * given, a denial counts as an answer. Returns a function that stops listening.
 */
export function createResilientListener(listen, { onData, onDenied, onStallChange }) {
  let unsubscribe;
  let retryTimer;
  let stallTimer = null;
  let failureCount = 0;
  let isStalled = false;

  function startStallTimer() {
    stallTimer ??= setTimeout(() => {
      isStalled = true;
      onStallChange?.(true);
    }, STALL_TIMEOUT_MS);
  }

  function clearStall() {
    clearTimeout(stallTimer);
    stallTimer = null;
    if (isStalled) onStallChange?.(false);
    isStalled = false;
  }

  function handleData(data) {
    failureCount = 0;
    clearStall();
    onData(data);
  }

  function handleError(error) {
    retryTimer = setTimeout(subscribe, Math.min(MAX_RETRY_DELAY_MS, SECOND_MS * 2 ** failureCount));
    failureCount += 1;
    if (onDenied && error.code === 'permission-denied') {
      clearStall();
      onDenied();
    } else if (error.code === 'failed-precondition') {
      // An index that is still building affects one query, not the connection.
      clearStall();
    } else {
      startStallTimer();
    }
  }

  function subscribe() {
    startStallTimer();
    unsubscribe = listen({
      onData: handleData,
      onDisconnect: startStallTimer,
      onError: handleError,
    });
  }

  subscribe();
  return () => {
    unsubscribe();
    clearTimeout(retryTimer);
    clearStall();
  };
}
