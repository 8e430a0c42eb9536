import { and, eq } from 'drizzle-orm';
import type { Module } from '../../platform/module';
import { found } from '../../platform/refusal';
import { moveReservation } from '../reservations/moves';
import { IS_PAID, reservations } from '../reservations/tables';
import { toReservation } from '../reservations/views';
import { requireMember } from '../shops/members';
import { getShop } from '../shops/service';

export const counterModule: Module = {
  routes(route, ctx) {
    route('POST /shops/:id/verify-code', ({ userId, params, body }) =>
      ctx.transaction(async (tx) => {
        await requireMember(tx, params.id, userId);
        const [paid] = await tx
          .select()
          .from(reservations)
          .where(
            and(eq(reservations.shopId, params.id), eq(reservations.code, body.code), IS_PAID),
          );
        const collected = await moveReservation(ctx, tx, found(paid), {
          to: 'collected',
          actorId: userId,
          reason: 'code',
          changes: { collectedAt: ctx.clock.now() },
        });
        return toReservation(collected, await getShop(tx, params.id));
      }),
    );
  },
};
