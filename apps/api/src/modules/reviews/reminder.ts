import { DAY_MS, shifted } from '@food-rescue/core/rules/japan-time';
import { daysLeftToReview } from '@food-rescue/core/rules/ratings';
import { eq, lte } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import { sendMessage } from '../messages/service';
import { reservations, type ReservationRow } from '../reservations/tables';
import { roleIn } from '../shops/members';
import { reviewReminders } from './tables';

/** A whole day later, so it comes at an hour when this person was out and about. */
export async function planReviewReminder(
  tx: Tx,
  { id, collectedAt }: ReservationRow,
): Promise<void> {
  if (!collectedAt) return;
  await tx
    .insert(reviewReminders)
    .values({ reservationId: id, dueAt: shifted(collectedAt, DAY_MS) })
    .onConflictDoNothing();
}

export function sendReviewReminders(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  return ctx.transaction(async (tx) => {
    const due = await tx.delete(reviewReminders).where(lte(reviewReminders.dueAt, now)).returning();
    for (const { reservationId } of due) {
      const { userId, shopId, collectedAt, reviewedAt } = only(
        await tx.select().from(reservations).where(eq(reservations.id, reservationId)),
      );
      const open = collectedAt && !reviewedAt && daysLeftToReview(collectedAt, now) > 0;
      if (!open || !userId || (await roleIn(tx, shopId, userId))) continue;
      await sendMessage(ctx, tx, [userId], { kind: 'reviewReminder', shopId, reservationId });
    }
  });
}
