import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import type { Alert, AlertPermission } from '@/lib/alert';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function alertPermission(): Promise<AlertPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'default' : 'denied';
}

export async function askForAlerts(): Promise<AlertPermission> {
  await Notifications.requestPermissionsAsync();
  return alertPermission();
}

export function openAlert(path: string): void {
  void openURL(`foodrescue://${path}`);
}

/** False when the system will not show it. */
export async function showAlert({ id, kind, title, body, path }: Alert): Promise<boolean> {
  if ((await alertPermission()) !== 'granted') return false;
  // The phone schedules this one itself, so that it comes without a signal too.
  if (kind === 'pickupReminder') return true;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { alertPath: path } },
    trigger: null,
  });
  return true;
}

/** Also follows the tap that started the app, or that came before sign-in. */
export function followAlertTaps(): () => void {
  const follow = (response: Notifications.NotificationResponse | null): void => {
    const path = response?.notification.request.content.data?.alertPath;
    if (typeof path !== 'string') return;
    Notifications.clearLastNotificationResponse();
    openAlert(path);
  };
  follow(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(follow);
  return () => taps.remove();
}
