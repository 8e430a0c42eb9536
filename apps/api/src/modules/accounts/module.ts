import type { Module } from '../../platform/module';
import { endSession } from '../sessions/service';
import { membershipsOf } from '../shops/members';
import { getUser, signIn, signUp, toUser } from './service';

export const accountsModule: Module = {
  routes(route, ctx) {
    route('POST /auth/sign-up', ({ body }) => signUp(ctx, body));
    route('POST /auth/sign-in', ({ body }) => signIn(ctx, body));
    route('POST /auth/sign-out', ({ tokenHash }) =>
      ctx.transaction((tx) => endSession(tx, tokenHash)),
    );
    route('GET /me', async ({ userId }) => ({
      ...toUser(await getUser(ctx.db, userId)),
      memberships: await membershipsOf(ctx.db, userId),
    }));
  },
};
