import { DAY_MS, MINUTE_MS, shifted } from '@food-rescue/core/rules/japan-time';
import { and, eq, gt, lte, ne, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Tx } from '../../db/store';
import { perServer, type Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { hashToken, newToken } from '../../platform/tokens';
import { sessions } from './tables';

const IDLE_LIFE_MS = 180 * DAY_MS;
const RENEW_AFTER_MS = DAY_MS;
const TRUST_CACHE_MS = 5 * MINUTE_MS;

export interface Session {
  userId: string;
  tokenHash: string;
}

const cacheOf = perServer((ctx) => {
  const cache = {
    known: new LRUCache<string, { session: Session; checkedAt: number }>({ max: 50_000 }),
    endings: 0,
  };
  ctx.onSignal((signal) => {
    if (signal.topic === 'sessionEnded') cache.known.delete(signal.tokenHash);
    else if (signal.topic === 'gap') cache.known.clear();
    else return;
    cache.endings += 1;
  });
  return cache;
});

/** Gives the token. Only its hash is stored. */
export async function openSession(ctx: Context, tx: Tx, userId: string): Promise<string> {
  const token = newToken();
  const now = ctx.clock.now();
  await tx
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, createdAt: now, renewedAt: now });
  return token;
}

/** The session of a token's hash, renewed by being used; refuses when there is none. */
export async function resumeSession(ctx: Context, tokenHash: string): Promise<Session> {
  const cache = cacheOf(ctx);
  const now = ctx.clock.now();
  const cached = cache.known.get(tokenHash);
  if (cached && now.getTime() - cached.checkedAt < TRUST_CACHE_MS) return cached.session;

  const endingsBefore = cache.endings;
  const isThisOne = eq(sessions.tokenHash, tokenHash);
  const [row] = await ctx.db
    .select()
    .from(sessions)
    .where(and(isThisOne, gt(sessions.renewedAt, shifted(now, -IDLE_LIFE_MS))));
  if (!row) throw new Refusal('unauthenticated');
  if (row.renewedAt < shifted(now, -RENEW_AFTER_MS)) {
    await ctx.db.update(sessions).set({ renewedAt: now }).where(isThisOne);
  }
  const session = { userId: row.userId, tokenHash };
  // A session that ended while it was being read must not be remembered.
  if (cache.endings === endingsBefore) {
    cache.known.set(tokenHash, { session, checkedAt: now.getTime() });
  }
  return session;
}

export function authenticate(ctx: Context, token: unknown): Promise<Session> {
  if (typeof token !== 'string') return Promise.reject(new Refusal('unauthenticated'));
  return resumeSession(ctx, hashToken(token));
}

async function end(tx: Tx, which: SQL | undefined): Promise<void> {
  const ended = await tx.delete(sessions).where(which).returning();
  for (const { tokenHash } of ended) tx.announce({ topic: 'sessionEnded', tokenHash });
}

export function endSession(tx: Tx, tokenHash: string): Promise<void> {
  return end(tx, eq(sessions.tokenHash, tokenHash));
}

export function endSessionsOf(tx: Tx, userId: string, exceptTokenHash = ''): Promise<void> {
  return end(tx, and(eq(sessions.userId, userId), ne(sessions.tokenHash, exceptTokenHash)));
}

export function endIdleSessions(ctx: Context): Promise<void> {
  const idleSince = shifted(ctx.clock.now(), -IDLE_LIFE_MS);
  return ctx.transaction((tx) => end(tx, lte(sessions.renewedAt, idleSince)));
}
