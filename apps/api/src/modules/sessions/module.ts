import { HOUR_MS } from '@food-rescue/core/rules/japan-time';
import type { Module } from '../../platform/module';
import { endIdleSessions, endSessionsOf } from './service';

export const sessionsModule: Module = {
  sweeps: [{ name: 'end idle sessions', everyMs: HOUR_MS, run: endIdleSessions }],
  reactions: { accountDeleting: (_ctx, tx, { userId }) => endSessionsOf(tx, userId) },
};
