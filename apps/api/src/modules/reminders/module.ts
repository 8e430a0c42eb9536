import { SECOND_MS } from '@food-rescue/core/rules/japan-time';
import { reminderTime } from '@food-rescue/core/rules/ticket';
import { eq, inArray, lte } from 'drizzle-orm';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import type { Happenings, Module } from '../../platform/module';
import { sendMessage } from '../messages/service';
import { reservations } from '../reservations/tables';
import { pickupReminders } from './tables';

const MOST_PER_SWEEP = 500;

async function planReminder(
  ctx: Context,
  tx: Tx,
  { reservation, from }: Happenings['reservationMoved'],
): Promise<void> {
  const dueAt = reminderTime(reservation.pickupAt);
  if (from === 'paid') {
    await tx.delete(pickupReminders).where(eq(pickupReminders.reservationId, reservation.id));
  } else if (reservation.status === 'paid' && dueAt > ctx.clock.now()) {
    await tx.insert(pickupReminders).values({ reservationId: reservation.id, dueAt });
  }
}

function sendDueReminders(ctx: Context): Promise<void> {
  return ctx.transaction(async (tx) => {
    const now = ctx.clock.now();
    const due = await tx
      .select({ reservation: reservations })
      .from(pickupReminders)
      .innerJoin(reservations, eq(reservations.id, pickupReminders.reservationId))
      .where(lte(pickupReminders.dueAt, now))
      .limit(MOST_PER_SWEEP)
      .for('update', { of: pickupReminders, skipLocked: true });
    if (due.length === 0) return;
    const ids = due.map(({ reservation }) => reservation.id);
    await tx.delete(pickupReminders).where(inArray(pickupReminders.reservationId, ids));
    for (const { reservation } of due) {
      const { id: reservationId, userId, shopId, listingId, pickupAt } = reservation;
      // After an outage, a reminder for a time already past would only confuse.
      if (!userId || pickupAt <= now) continue;
      await sendMessage(ctx, tx, [userId], {
        kind: 'pickupReminder',
        shopId,
        listingId,
        reservationId,
      });
    }
  });
}

export const remindersModule: Module = {
  sweeps: [{ name: 'send pickup reminders', everyMs: 5 * SECOND_MS, run: sendDueReminders }],
  reactions: { reservationMoved: planReminder },
};
