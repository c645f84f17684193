import { REPLY_NOTICE } from '@glowworm/domain/notifications';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { queries } from '../services/queries';
import { selectIsOffline, selectProfile, selectUserId } from '../store/selectors';
import { toastShown } from '../store/slices/toastSlice';
import { createNewItemDetector } from '../utils/newItemDetector';
import { useLiveQuery } from './useLiveData';

function usePushRegistration() {
  const { pushChannel, callFunction } = useServices();
  const shouldRegister = useSelector(
    (state) => Boolean(selectProfile(state)?.notifyReplies) && !selectIsOffline(state),
  );

  useEffect(() => {
    if (!pushChannel || !shouldRegister) return;
    // A failure is left for the next start or reconnect: the list works without pushes.
    pushChannel
      .register()
      .then((pushEndpoint) => callFunction('updateSettings', { pushEndpoint }))
      .catch(() => {});
  }, [callFunction, pushChannel, shouldRegister]);
}

/** Shows one toast per pushed reply, whether the push or its notification arrives first. */
export function useReplyNotices() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { pushChannel } = useServices();
  const pushed = useLiveQuery(
    queries.getPushedNotifications({ userId: useSelector(selectUserId) }),
  );
  const lastReplyIdRef = useRef(null);
  const [detectNewItem] = useState(createNewItemDetector);
  usePushRegistration();

  const showNotice = useCallback(
    (replyId) => {
      if (replyId !== lastReplyIdRef.current) dispatch(toastShown(REPLY_NOTICE));
      lastReplyIdRef.current = replyId;
    },
    [dispatch],
  );

  useEffect(() => {
    const notification = pushed && detectNewItem(pushed);
    if (notification) showNotice(notification.replyId);
  }, [detectNewItem, pushed, showNotice]);

  useEffect(
    () =>
      pushChannel?.onMessage(({ pulseId, replyId, wasTapped }) => {
        if (wasTapped) navigation.navigate('PulseDetail', { pulseId, replyId });
        else showNotice(replyId);
      }),
    [navigation, pushChannel, showNotice],
  );
}
