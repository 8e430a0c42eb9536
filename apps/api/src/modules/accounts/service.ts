import type { SignedIn, User } from '@food-rescue/core/contract/accounts';
import type { Received } from '@food-rescue/core/contract/endpoints';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Sql } from '../../db/engine';
import type { Context } from '../../platform/context';
import { Refusal, found } from '../../platform/refusal';
import { openSession } from '../sessions/service';
import { users, type UserRow } from './tables';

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
  const [row] = await ctx.db.select().from(users).where(eq(users.email, email));
  if (!row?.passwordHash || !(await verify(row.passwordHash, password))) {
    throw new Refusal('wrong_credentials');
  }
  return { token: await ctx.transaction((tx) => openSession(ctx, tx, row.id)), user: toUser(row) };
}
