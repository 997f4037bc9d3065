import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const { AndroidImportance } = Notifications;

// One channel a severity, so that Android's own settings can treat them differently.
const CHANNELS = {
  critical: { name: 'Critical alerts', importance: AndroidImportance.MAX },
  warning: { name: 'Warnings', importance: AndroidImportance.DEFAULT },
};

const isAndroid = Platform.OS === 'android';

// Without this, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** PushChannel on a phone: local notifications, with no push service behind them. */
export const pushChannel = {
  /** Asks for permission, if the system still allows asking, and gives the resulting state. */
  async register() {
    // Android 13 shows its prompt only once a channel exists.
    for (const [id, channel] of isAndroid ? Object.entries(CHANNELS) : []) {
      await Notifications.setNotificationChannelAsync(id, channel);
    }
    const state = await pushChannel.permissionState();
    return state === 'undetermined'
      ? (await Notifications.requestPermissionsAsync()).status
      : state;
  },

  /** granted, denied or undetermined; a browser may also say unsupported. */
  async permissionState() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  /** Calls the handler with the `target` of a tapped notification, even one that opened the app. */
  onAlert(handler) {
    function open(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  show: ({ id, title, body, severity, target }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: isAndroid ? { channelId: severity } : null,
    }),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
