import type { Reservation } from '@food-rescue/core/contract/reservations';
import { SECOND_MS } from '@food-rescue/core/rules/japan-time';
import { timeOnPickupDay } from '@food-rescue/core/rules/slots';
import { reminderTime } from '@food-rescue/core/rules/ticket';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { serverNow } from '@/lib/clock';

const PREFIX = 'pickup-reminder:';

let queue = Promise.resolve();

async function mayNotify(): Promise<boolean> {
  const { granted, status } = await Notifications.getPermissionsAsync();
  if (status !== 'undetermined') return granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function replaceReminders(upcoming: Reservation[]): Promise<void> {
  const paid = upcoming.filter(({ status }) => status === 'paid');
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(PREFIX) && !paid.some(({ id }) => identifier === PREFIX + id)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const { id, shop, item, pickupAt, pickupDay } of paid) {
    const msLeft = (): number => reminderTime(pickupAt).getTime() - serverNow();
    if (msLeft() <= 0 || !(await mayNotify())) continue;
    // Scheduling an identifier again replaces it. A delay, unlike a date, survives a wrong clock.
    await Notifications.scheduleNotificationAsync({
      identifier: PREFIX + id,
      content: {
        title: t('handover.reminder', { time: timeOnPickupDay(pickupAt, pickupDay) }),
        body: `${item.name} · ${shop.name}`,
        data: { ticketId: id },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.max(1, Math.round(msLeft() / SECOND_MS)),
      },
    });
  }
}

/** Leaves the phone with one reminder for each paid ticket, and none for any other. */
export function setPickupReminders(upcoming: Reservation[]): Promise<void> {
  queue = queue.then(() => replaceReminders(upcoming)).catch(console.warn);
  return queue;
}

/** Reports a tap on a reminder, including the one that launched the app. */
export function onReminderOpened(open: (reservationId: string) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null): void {
    const ticketId = response?.notification.request.content.data?.ticketId;
    if (typeof ticketId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(ticketId);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
