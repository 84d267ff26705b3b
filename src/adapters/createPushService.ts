import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { i18n } from '../locales/i18n';
import type { PushPermission, PushService } from '../services/deviceInterfaces';

const ANDROID_CHANNEL_ID = 'default';
const ANDROID_REMINDER_CHANNEL_ID = 'reminders';

function toPushPermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  // From Android 13 `granted` is the runtime permission alone. `status` also covers disabled notifications.
  if (granted) {
    return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android needs a channel before it asks for permission or shows a notification. iOS ignores it. */
function createAndroidChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications:androidChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const subscribeToToken: PushService['subscribeToToken'] = (listener) => {
  let isSubscribed = true;
  let lastToken: string | undefined;

  // Requesting the token also fires the rotation event, so the same token can arrive twice.
  function handleToken({ type, data }: Notifications.DevicePushToken) {
    const token = String(data);
    if (isSubscribed && token !== lastToken) {
      lastToken = token;
      listener({ token, platform: type === 'ios' ? 'ios' : 'android' });
    }
  }

  const subscription = Notifications.addPushTokenListener(handleToken);
  // Rejects on a simulator, and on Android without Firebase's file. Emails still arrive then.
  createAndroidChannel()
    .then(Notifications.getDevicePushTokenAsync)
    .then(handleToken, () => undefined);

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
};

const replaceScheduled: PushService['replaceScheduled'] = async (notifications) => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.setNotificationChannelAsync(ANDROID_REMINDER_CHANNEL_ID, {
    name: i18n.t('calendar:reminders.androidChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  for (const { showAt, ...content } of notifications) {
    await Notifications.scheduleNotificationAsync({
      content: { ...content, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: showAt,
        channelId: ANDROID_REMINDER_CHANNEL_ID,
      },
    });
  }
};

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannel();
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    subscribeToToken,
    replaceScheduled,
    subscribeToReceived(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        listener(request.content.data),
      );
      return () => subscription.remove();
    },
    subscribeToOpened(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
    getOpenedData: () =>
      Notifications.getLastNotificationResponse()?.notification.request.content.data,
    clearOpenedData: Notifications.clearLastNotificationResponse,
  };
}
