import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const projectId = (): string | undefined =>
  (Constants.expoConfig?.extra?.eas as { projectId?: string } | undefined)?.projectId;

interface PushOptions {
  /** Whether the user may be asked for the permission now. */
  ask: boolean;
  /** What Android's settings call these notifications. */
  channelName: string;
}

/** This device's Expo token, or null if the build has no push or the user does not want it. */
export async function pushToken({ ask, channelName }: PushOptions): Promise<string | null> {
  if (!projectId()) return null;
  if (Platform.OS === 'android') {
    // Android 13 shows its prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync('default', {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  let permission = await Notifications.getPermissionsAsync();
  if (!permission.granted && ask && permission.canAskAgain) {
    permission = await Notifications.requestPermissionsAsync();
  }
  if (!permission.granted) return null;
  return (await Notifications.getExpoPushTokenAsync({ projectId: projectId() })).data;
}

/** Stops pushes to this device, also when the server could not be told of a sign-out. */
export async function forgetPushes(): Promise<void> {
  if (!projectId()) return;
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}

/** Gives the data of each tapped push, starting with the one that launched the app. */
export function onPushTapped(listener: (data: unknown) => void): () => void {
  function deliver(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  deliver(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  return () => subscription.remove();
}
