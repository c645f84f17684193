import { REPLY_NOTICE } from '@glowworm/domain/notifications';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';

export { phoneParts as parts } from '@glowworm/frontend/src/config/phoneParts';

export const serverUrl = new URL(`http://${Constants.expoConfig.hostUri}`);

// No banner, because the open app shows its own toast.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const pushPresenter = {
  requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
  show: (data) =>
    Notifications.scheduleNotificationAsync({
      content: { body: REPLY_NOTICE, data },
      trigger: null,
    }),
  onTap: (listener) =>
    Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      listener(notification.request.content.data),
    ),
};
