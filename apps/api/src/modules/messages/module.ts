import { HOUR_MS } from '@food-rescue/core/rules/japan-time';
import type { Module } from '../../platform/module';
import { forgetOldMessages, listMessages, pushMessages } from './service';

export const messagesModule: Module = {
  routes(route, ctx) {
    route('GET /notifications', async ({ userId }) => ({ items: await listMessages(ctx, userId) }));
  },
  jobs: [pushMessages],
  sweeps: [{ name: 'forget old messages', everyMs: HOUR_MS, run: forgetOldMessages }],
};
