import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import type { Alert, AlertPermission } from '@/lib/alert';
import { linking } from '@/navigation/linking';
import { navigationRef } from '@/navigation/root-ref';

// Safari on an iPhone has no Notification in an ordinary tab.
export async function alertPermission(): Promise<AlertPermission> {
  return globalThis.Notification?.permission ?? 'denied';
}

export async function askForAlerts(): Promise<AlertPermission> {
  return (await globalThis.Notification?.requestPermission()) ?? 'denied';
}

export function openAlert(path: string): void {
  const route = getStateFromPath(path, linking.config)?.routes.at(-1);
  const action = route && getActionFromState({ routes: [route] });
  if (action) navigationRef.dispatch(action);
}

/** False when the page should show it itself. */
export async function showAlert({ id, title, body, path }: Alert): Promise<boolean> {
  if (!document.hidden || (await alertPermission()) !== 'granted') return false;
  new Notification(title, { body, tag: id }).onclick = () => {
    window.focus();
    openAlert(path);
  };
  return true;
}

/** A browser's notification carries its own click handler. */
export function followAlertTaps(): () => void {
  return () => undefined;
}
