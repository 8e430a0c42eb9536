// A browser cannot schedule a notification, so it has the server's reminder alone.

export async function setPickupReminders(): Promise<void> {}

export function onReminderOpened(): () => void {
  return () => {};
}
