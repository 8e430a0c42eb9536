import type { ReservationStatus } from '@food-rescue/core/rules/reservations';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';

/** True, with a haptic, once a ticket is collected while it is on screen. */
export function useJustCollected(status: ReservationStatus): boolean {
  const [openedAs] = useState(status);
  const justCollected = openedAs === 'paid' && status === 'collected';
  useEffect(() => {
    if (justCollected) void notificationAsync(NotificationFeedbackType.Success).catch(console.warn);
  }, [justCollected]);
  return justCollected;
}
