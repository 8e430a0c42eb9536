import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { onReminderOpened, setPickupReminders } from '@/lib/device/pickup-reminders';
import { useUpcomingReservations } from '@/lib/queries/reservations';
import { navigationRef } from '@/navigation/root-ref';

/** Keeps every upcoming ticket saved, and the phone's own reminders in step with them. */
export default function TicketEffects(): null {
  const { language } = useTranslation().i18n;
  const { data: upcoming } = useUpcomingReservations();
  useEffect(() => {
    if (upcoming) void setPickupReminders(upcoming);
  }, [upcoming, language]);
  // Signing out unmounts this, and the next account must not get these reminders.
  useEffect(() => () => void setPickupReminders([]), []);
  useEffect(
    () => onReminderOpened((reservationId) => navigationRef.navigate('Ticket', { reservationId })),
    [],
  );
  return null;
}
