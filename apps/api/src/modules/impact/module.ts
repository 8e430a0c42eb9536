import { CO2_PER_FOOD, savingsOf } from '@food-rescue/core/rules/impact';
import { count, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Module } from '../../platform/module';
import { found } from '../../platform/refusal';
import { impactLedger } from './tables';

function total(column: Column): SQL<number> {
  return sql`coalesce(sum(${column}), 0)`.mapWith(Number);
}

export const impactModule: Module = {
  routes(route, ctx) {
    route('GET /me/impact', async ({ userId }) => {
      const [totals] = await ctx.db
        .select({
          rescues: count(),
          grams: total(impactLedger.grams),
          co2eGrams: total(impactLedger.co2eGrams),
          savedYen: total(impactLedger.savedYen),
        })
        .from(impactLedger)
        .where(eq(impactLedger.userId, userId));
      return found(totals);
    });
  },
  reactions: {
    async reservationMoved(_ctx, tx, { reservation: { id, userId, status, item, quantity } }) {
      if (status !== 'collected') return;
      await tx
        .insert(impactLedger)
        .values({ reservationId: id, userId, factor: CO2_PER_FOOD, ...savingsOf(item, quantity) });
    },
  },
};
