import { SECOND_MS, shifted } from '@food-rescue/core/rules/japan-time';
import { and, eq, gt, sql } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';
import { allowances } from './tables';

export interface Limit {
  name: string;
  most: number;
  perMs: number;
}

// Hashed, because a subject may be an e-mail or network address.
function keyOf(limit: Limit, subject: string): string {
  return hashToken(`${limit.name} ${subject}`);
}

/** Counts one use, across all processes, and refuses past the limit. Call it outside a transaction. */
export async function spendAllowance(ctx: Context, limit: Limit, subject: string): Promise<void> {
  const now = ctx.clock.now();
  const isOver = sql`${allowances.resetsAt} <= ${now.toISOString()}`;
  const { used, resetsAt } = only(
    await ctx.db
      .insert(allowances)
      .values({ key: keyOf(limit, subject), used: 1, resetsAt: shifted(now, limit.perMs) })
      .onConflictDoUpdate({
        target: allowances.key,
        set: {
          used: sql`case when ${isOver} then 1 else ${allowances.used} + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else ${allowances.resetsAt} end`,
        },
      })
      .returning(),
  );
  if (used <= limit.most) return;
  const retryAfterSeconds = Math.ceil((resetsAt.getTime() - now.getTime()) / SECOND_MS);
  throw new Refusal('rate_limited', { details: { retryAfterSeconds } });
}

/** Gives a use back, for limits that count only failures. */
export async function returnAllowance(ctx: Context, limit: Limit, subject: string): Promise<void> {
  await ctx.db
    .update(allowances)
    .set({ used: sql`${allowances.used} - 1` })
    .where(and(eq(allowances.key, keyOf(limit, subject)), gt(allowances.used, 0)));
}
