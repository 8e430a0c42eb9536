import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import { lte } from 'drizzle-orm';
import type { Module } from '../../platform/module';
import { allowances } from './tables';

export const limitsModule: Module = {
  sweeps: [
    {
      name: 'forget allowances',
      everyMs: MINUTE_MS,
      run: async ({ db, clock }) => {
        await db.delete(allowances).where(lte(allowances.resetsAt, clock.now()));
      },
    },
  ],
};
