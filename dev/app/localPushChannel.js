import { watchForeground } from '@glowworm/frontend/src/services/device';
import { listenToFirestore } from '@glowworm/frontend/src/services/firestoreListener';
import { queries } from '@glowworm/frontend/src/services/queries';
import { createId } from '@glowworm/frontend/src/services/random';
import { createResilientListener } from '@glowworm/frontend/src/services/resilientListener';
import { createNewItemDetector } from '@glowworm/frontend/src/utils/newItemDetector';

function watchPushedNotifications({ auth, db }, onNotification) {
  const query = queries.getPushedNotifications({ userId: auth.currentUser.uid });
  const detectNewItem = createNewItemDetector();
  const subscribe = () =>
    createResilientListener((observer) => listenToFirestore(db, query, observer), {
      onData(notifications) {
        const notification = detectNewItem(notifications);
        if (notification) onNotification(notification);
      },
    });

  let unsubscribe = subscribe();
  const stopWatchingForeground = watchForeground((isForeground) => {
    unsubscribe();
    if (isForeground) unsubscribe = subscribe();
  });
  return () => {
    stopWatchingForeground();
    unsubscribe();
  };
}

/**
 * A PushChannel with no vendor: it emits when a notification flagged `pushed` appears. The optional
 * `presenter` also shows it in the system's notification tray.
 */
export function createLocalPushChannel(firebase, presenter) {
  let endpoint = null;
  const listeners = new Set();
  let stopWatching = null;

  function emitMessage(message) {
    listeners.forEach((listener) => listener(message));
  }
  presenter?.onTap((message) => emitMessage({ ...message, wasTapped: true }));

  return {
    async register() {
      if (presenter && !(await presenter.requestPermission())) return null;
      await firebase.auth.authStateReady();
      stopWatching?.();
      stopWatching = watchPushedNotifications(firebase, ({ pulseId, replyId }) => {
        presenter?.show({ pulseId, replyId });
        emitMessage({ pulseId, replyId, wasTapped: false });
      });
      endpoint ??= `local:${createId()}`;
      return endpoint;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async unregister() {
      stopWatching?.();
      stopWatching = null;
      endpoint = null;
    },
  };
}
