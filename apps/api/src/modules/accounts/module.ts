import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import type { Module } from '../../platform/module';
import { endSession } from '../sessions/service';
import { forgetExpiredLinks, mailLink, spendLink } from './links';
import { changeProfile, getMe, setPassword, signIn, signUp } from './service';

export const accountsModule: Module = {
  routes(route, ctx) {
    route('POST /auth/sign-up', ({ body }) => signUp(ctx, body));
    route('POST /auth/sign-in', ({ body }) => signIn(ctx, body));
    route('POST /auth/request-link', ({ body }) => mailLink(ctx, body));
    route('POST /auth/verify-link', ({ body }) => spendLink(ctx, body.token));
    route('POST /auth/sign-out', ({ tokenHash }) =>
      ctx.transaction((tx) => endSession(tx, tokenHash)),
    );
    route('GET /me', ({ userId }) => getMe(ctx.db, userId));
    route('PATCH /me', ({ userId, body }) => changeProfile(ctx, userId, body));
    route('PUT /me/password', ({ userId, tokenHash, body }) =>
      setPassword(ctx, { userId, tokenHash }, body.password),
    );
  },
  sweeps: [{ name: 'forget expired links', everyMs: MINUTE_MS, run: forgetExpiredLinks }],
};
