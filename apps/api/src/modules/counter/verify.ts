import type { Received } from '@food-rescue/core/contract/endpoints';
import type { Reservation } from '@food-rescue/core/contract/reservations';
import { isDueAnotherDay } from '@food-rescue/core/rules/counter';
import { DAY_MS, MINUTE_MS, japanDay, shifted } from '@food-rescue/core/rules/japan-time';
import { readScan, type Scan } from '@food-rescue/core/rules/ticket';
import { and, desc, eq, gte, or } from 'drizzle-orm';
import type { Sql } from '../../db/engine';
import type { Tx } from '../../db/store';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { users } from '../accounts/tables';
import { returnAllowance, spendAllowance, type Limit } from '../limits/service';
import { lockReservation, moveReservation } from '../reservations/moves';
import { IS_PAID, WAS_PAID, reservations, type ReservationRow } from '../reservations/tables';
import { toReservation } from '../reservations/views';
import { requireMember } from '../shops/members';
import { getShop } from '../shops/service';
import { handovers } from './tables';

const MISSES: Limit = { name: 'code misses', most: 20, perMs: MINUTE_MS };

type Attempt = Received<'POST /shops/:id/verify-code', 'body'> & {
  shopId: string;
  clerkId: string;
};

/** Codes are reused in time, so a retry's own handover comes first, then a current ticket. */
async function findTicketId(
  db: Sql,
  { shopId, nonce }: Attempt,
  { code, secret }: Scan,
  now: Date,
): Promise<string | undefined> {
  const hasSecret = secret === undefined ? undefined : eq(reservations.secret, secret);
  const isRecent = and(WAS_PAID, gte(reservations.pickupDay, japanDay(shifted(now, -DAY_MS))));
  const [current] = await db
    .select({ id: reservations.id })
    .from(reservations)
    .where(
      and(
        eq(reservations.shopId, shopId),
        eq(reservations.code, code),
        or(IS_PAID, isRecent),
        hasSecret,
      ),
    );
  const earlier = await db
    .select({ id: reservations.id, nonce: handovers.nonce })
    .from(handovers)
    .innerJoin(reservations, eq(reservations.id, handovers.reservationId))
    .where(and(eq(handovers.shopId, shopId), eq(handovers.code, code), hasSecret))
    .orderBy(desc(reservations.collectedAt));
  return (earlier.find((each) => each.nonce === nonce) ?? current ?? earlier[0])?.id;
}

async function requireRetry(tx: Tx, collected: ReservationRow, { nonce }: Attempt): Promise<void> {
  const [first] = await tx
    .select({ nonce: handovers.nonce, clerkName: users.displayName })
    .from(handovers)
    .leftJoin(users, eq(users.id, handovers.clerkId))
    .where(eq(handovers.reservationId, collected.id));
  if (nonce !== undefined && first?.nonce === nonce) return;
  throw new Refusal('already_collected', {
    details: {
      collectedAt: collected.collectedAt?.toISOString() ?? null,
      collectedBy: first?.clerkName ?? null,
    },
  });
}

/** A phone's word on the time is believed only between the payment and now. */
function handoverTime({ paidAt }: ReservationRow, claimed: Date | undefined, now: Date): Date {
  if (!claimed || claimed > now) return now;
  return paidAt && claimed < paidAt ? paidAt : claimed;
}

async function collect(
  ctx: Context,
  tx: Tx,
  ticket: ReservationRow,
  attempt: Attempt,
): Promise<ReservationRow> {
  if (ticket.status === 'collected') {
    await requireRetry(tx, ticket, attempt);
    return ticket;
  }
  if (ticket.status === 'noShow') throw new Refusal('ticket_no_show');
  if (ticket.status !== 'paid') throw new Refusal('ticket_cancelled');
  const { shopId, clerkId, nonce, confirm, handedOverAt } = attempt;
  const collectedAt = handoverTime(ticket, handedOverAt, ctx.clock.now());
  if (!confirm && isDueAnotherDay(ticket, collectedAt)) {
    const { pickupAt, pickupDay, quantity, item } = ticket;
    throw new Refusal('due_another_day', {
      details: { pickupAt: pickupAt.toISOString(), pickupDay, quantity, itemName: item.name },
    });
  }
  await tx
    .insert(handovers)
    .values({ reservationId: ticket.id, shopId, code: ticket.code ?? '', nonce, clerkId });
  return moveReservation(ctx, tx, ticket, {
    to: 'collected',
    actorId: clerkId,
    reason: handedOverAt ? 'offline code' : 'code',
    changes: { collectedAt },
  });
}

export async function verifyCode(ctx: Context, attempt: Attempt): Promise<Reservation> {
  const { shopId, clerkId } = attempt;
  await requireMember(ctx.db, shopId, clerkId);
  const scan = readScan(attempt.code);
  if (!scan) throw new Refusal('not_a_code');
  await spendAllowance(ctx, MISSES, clerkId);
  const ticketId = await findTicketId(ctx.db, attempt, scan, ctx.clock.now());
  if (!ticketId) throw new Refusal('no_such_code');
  await returnAllowance(ctx, MISSES, clerkId);
  return ctx.transaction(async (tx) => {
    const collected = await collect(ctx, tx, await lockReservation(tx, ticketId), attempt);
    const seen = toReservation(collected, await getShop(tx, shopId));
    return { ...seen, secret: null, paymentRef: null };
  });
}
