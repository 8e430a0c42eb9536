import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Module } from '../../platform/module';
import { Refusal, found } from '../../platform/refusal';
import { signInLinks, users } from '../accounts/tables';
import { shopMembers } from '../shops/tables';

function deleteAccount(ctx: Context, userId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    // Locked first, so that nothing new can point to the user meanwhile.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    const { email } = found(user);
    await ctx.emit(tx, 'accountDeleting', { userId });
    const left = await tx.delete(shopMembers).where(eq(shopMembers.userId, userId)).returning();
    if (left.some(({ role }) => role === 'owner')) throw new Refusal('still_shop_owner');
    await tx.delete(signInLinks).where(eq(signInLinks.email, email));
    await tx.delete(users).where(eq(users.id, userId));
  });
}

export const deletionModule: Module = {
  routes(route, ctx) {
    route('DELETE /account', ({ userId }) => deleteAccount(ctx, userId));
  },
};
