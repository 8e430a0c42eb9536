import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { found } from '../../platform/refusal';
import { reviews, type ReviewRow } from './tables';

export async function reportComment(ctx: Context, reviewId: string): Promise<void> {
  const [row] = await ctx.db
    .update(reviews)
    .set({ reportedAt: sql`coalesce(${reviews.reportedAt}, ${ctx.clock.now().toISOString()})` })
    .where(and(eq(reviews.id, reviewId), isNotNull(reviews.comment)))
    .returning({ id: reviews.id });
  found(row);
}

/** Reported comments that are still on show, oldest report first. */
export function reportedComments(ctx: Context): Promise<ReviewRow[]> {
  return ctx.db
    .select()
    .from(reviews)
    .where(and(isNotNull(reviews.reportedAt), isNotNull(reviews.comment), isNull(reviews.hiddenAt)))
    .orderBy(reviews.reportedAt);
}

export async function hideComment(ctx: Context, reviewId: string): Promise<void> {
  const [row] = await ctx.db
    .update(reviews)
    .set({ hiddenAt: ctx.clock.now() })
    .where(eq(reviews.id, reviewId))
    .returning({ id: reviews.id });
  found(row);
}
