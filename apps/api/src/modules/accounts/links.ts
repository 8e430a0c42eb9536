import type { SignedIn } from '@food-rescue/core/contract/accounts';
import type { Received } from '@food-rescue/core/contract/endpoints';
import { MINUTE_MS, shifted } from '@food-rescue/core/rules/japan-time';
import type { Language } from '@food-rescue/core/rules/languages';
import { and, eq, gt, lte } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { hashToken, newToken } from '../../platform/tokens';
import type { Letter } from '../../ports/mail';
import { spendAllowance, type Limit } from '../limits/service';
import { endSessionsOf, openSession } from '../sessions/service';
import { toUser } from './service';
import { signInLinks, users } from './tables';

const LINK_MINUTES = 15;
const LINK_REQUESTS: Limit = { name: 'link', most: 5, perMs: LINK_MINUTES * MINUTE_MS };

const LETTERS: Record<Language, (link: string) => Omit<Letter, 'to'>> = {
  en: (link) => ({
    subject: 'Your Food Rescue sign-in link',
    text: `Open this link to sign in. It works once, for ${LINK_MINUTES} minutes.\n\n${link}\n\nIf you did not ask for it, you can ignore this mail.`,
  }),
  ja: (link) => ({
    subject: 'Food Rescue ログイン用リンク',
    text: `次のリンクを開いてログインしてください。${LINK_MINUTES}分以内に1回だけ使えます。\n\n${link}\n\nお心当たりがない場合は、このメールを破棄してください。`,
  }),
};

// Not the address's first part, which reviews would then show to everyone.
const FIRST_NAMES: Record<Language, string> = { en: 'Rescuer', ja: 'レスキュー隊員' };

/** Every address gets a link, which makes an account if need be, so the answer reveals nobody. */
export async function mailLink(
  ctx: Context,
  { email, language: asked }: Received<'POST /auth/request-link', 'body'>,
): Promise<void> {
  await spendAllowance(ctx, LINK_REQUESTS, email);
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  const language = asked ?? user?.language ?? 'ja';
  const token = newToken();
  const expiresAt = shifted(ctx.clock.now(), LINK_MINUTES * MINUTE_MS);
  await ctx.db
    .insert(signInLinks)
    .values({ tokenHash: hashToken(token), email, language, expiresAt });
  const link = `${ctx.config.publicUrl}/sign-in-link?token=${token}`;
  await ctx.mail.send({ to: email, ...LETTERS[language](link) });
}

export function spendLink(ctx: Context, token: string): Promise<SignedIn> {
  return ctx.transaction(async (tx) => {
    const now = ctx.clock.now();
    const [link] = await tx
      .delete(signInLinks)
      .where(and(eq(signInLinks.tokenHash, hashToken(token)), gt(signInLinks.expiresAt, now)))
      .returning();
    if (!link) throw new Refusal('link_invalid');
    const { email, language } = link;
    await tx
      .insert(users)
      .values({ email, language, displayName: FIRST_NAMES[language], createdAt: now })
      .onConflictDoNothing();
    const user = only(
      await tx.select().from(users).where(eq(users.email, email)).for('no key update'),
    );
    if (!user.emailProvedAt) {
      // Anyone could have signed up with this address before its owner came.
      await tx
        .update(users)
        .set({ emailProvedAt: now, passwordHash: null })
        .where(eq(users.id, user.id));
      await endSessionsOf(tx, user.id);
    }
    return { token: await openSession(ctx, tx, user.id), user: toUser(user) };
  });
}

export async function forgetExpiredLinks({ db, clock }: Context): Promise<void> {
  await db.delete(signInLinks).where(lte(signInLinks.expiresAt, clock.now()));
}
