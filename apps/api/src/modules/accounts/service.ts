import type { Me, SignedIn, User } from '@food-rescue/core/contract/accounts';
import type { Received } from '@food-rescue/core/contract/endpoints';
import { MINUTE_MS, shifted } from '@food-rescue/core/rules/japan-time';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Sql } from '../../db/engine';
import type { Context } from '../../platform/context';
import { Refusal, found } from '../../platform/refusal';
import { returnAllowance, spendAllowance, type Limit } from '../limits/service';
import { endSessionsOf, openSession, type Session } from '../sessions/service';
import { sessions } from '../sessions/tables';
import { membershipsOf } from '../shops/members';
import { users, type UserRow } from './tables';

const WRONG_PASSWORDS: Limit = { name: 'password', most: 10, perMs: 15 * MINUTE_MS };
const RECENT_SIGN_IN_MS = 15 * MINUTE_MS;

export function toUser(row: UserRow): User {
  const { id, email, displayName, language, notifyEnabled } = row;
  return {
    id,
    email,
    displayName,
    language,
    notifyEnabled,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getUser(db: Sql, userId: string): Promise<UserRow> {
  const [row] = await db.select().from(users).where(eq(users.id, userId));
  return found(row);
}

export async function signUp(
  ctx: Context,
  { password, ...profile }: Received<'POST /auth/sign-up', 'body'>,
): Promise<SignedIn> {
  const passwordHash = await hash(password);
  return ctx.transaction(async (tx) => {
    const [row] = await tx
      .insert(users)
      .values({ ...profile, passwordHash, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!row) throw new Refusal('email_taken');
    return { token: await openSession(ctx, tx, row.id), user: toUser(row) };
  });
}

export async function signIn(
  ctx: Context,
  { email, password }: Received<'POST /auth/sign-in', 'body'>,
): Promise<SignedIn> {
  await spendAllowance(ctx, WRONG_PASSWORDS, email);
  const [row] = await ctx.db.select().from(users).where(eq(users.email, email));
  // An unknown address costs the same hashing, so that timing tells nothing.
  const isRight = row?.passwordHash
    ? await verify(row.passwordHash, password)
    : await hash(password).then(() => false);
  if (!row || !isRight) throw new Refusal('wrong_credentials');
  await returnAllowance(ctx, WRONG_PASSWORDS, email);
  return ctx.transaction(async (tx) => {
    // The password may have been withdrawn while it was being checked.
    const [current] = await tx.select().from(users).where(eq(users.id, row.id)).for('share');
    if (current?.passwordHash !== row.passwordHash) throw new Refusal('wrong_credentials');
    return { token: await openSession(ctx, tx, row.id), user: toUser(row) };
  });
}

export async function getMe(db: Sql, userId: string): Promise<Me> {
  return { ...toUser(await getUser(db, userId)), memberships: await membershipsOf(db, userId) };
}

export function changeProfile(
  ctx: Context,
  userId: string,
  changes: Received<'PATCH /me', 'body'>,
): Promise<Me> {
  return ctx.transaction(async (tx) => {
    if (Object.keys(changes).length > 0) {
      await tx.update(users).set(changes).where(eq(users.id, userId));
      tx.announce({ topic: 'account', userId });
    }
    return getMe(tx, userId);
  });
}

/** A recent sign-in, by password or by link, is the proof; so this also resets a forgotten one. */
export async function setPassword(
  ctx: Context,
  { userId, tokenHash }: Session,
  password: string,
): Promise<void> {
  const passwordHash = await hash(password);
  await ctx.transaction(async (tx) => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
    const [session] = await tx.select().from(sessions).where(eq(sessions.tokenHash, tokenHash));
    if (!session || session.createdAt < shifted(ctx.clock.now(), -RECENT_SIGN_IN_MS)) {
      throw new Refusal('sign_in_again');
    }
    await endSessionsOf(tx, userId, tokenHash);
  });
}
