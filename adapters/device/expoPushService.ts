import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PushPermission, PushService, ReceivedPush } from "../../types/pushService";

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

function toReceivedPush({ request }: Notifications.Notification, wasOpened: boolean): ReceivedPush {
  return { text: request.content.body ?? "", wasOpened };
}

/** Android 13 requires a channel before it shows the permission dialog or issues a token. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync("default", {
    name: "Matches, messages and calls",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Uses the native device token, so no push passes through Expo's hosted service. */
export const expoPushService: PushService = {
  async getPermission() {
    return toPushPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createAndroidChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  async register() {
    await createAndroidChannel();
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onReceive(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(toReceivedPush(notification, true));
    }

    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addNotificationReceivedListener((notification) =>
        listener(toReceivedPush(notification, false)),
      ),
    ];
    // The tap that launched the app precedes every listener.
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
