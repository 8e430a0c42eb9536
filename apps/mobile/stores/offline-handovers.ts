import type { ErrorDetails } from '@food-rescue/core/contract/errors';
import { call } from '@/lib/api/client';
import { isApiError, isWorthRetrying, type FailureCode } from '@/lib/api/errors';
import { accountStore } from './account-store';

export interface OfflineHandover {
  shopId: string;
  orderId: string;
  itemName: string;
  quantity: number;
  code: string;
  nonce: string;
  handedOverAt: string;
  /** Why the server would not record it. It is kept until staff have read this. */
  conflict?: { code: FailureCode; details: ErrorDetails };
}

// Food has left the shop, so these outlast a sign-out or a 401 and go when that account returns.
export const useOfflineHandovers = accountStore<{ items: OfflineHandover[] }>(
  'offline-handovers',
  { items: [] },
  (userId, name) => `unsent/${userId}/${name}`,
);

function replace(nonce: string, ...replacements: OfflineHandover[]): void {
  useOfflineHandovers.setState(({ items }) => ({
    items: [...items.filter((each) => each.nonce !== nonce), ...replacements],
  }));
}

/** Resolves once it is on disk. */
export async function keepHandover(handover: OfflineHandover): Promise<void> {
  await useOfflineHandovers.loaded();
  replace(handover.nonce, handover);
  await useOfflineHandovers.saved();
}

export function forgetHandover(nonce: string): void {
  replace(nonce);
}

/** Safe to repeat: the server answers a nonce as it did the first time. */
export async function sendHandover(handover: OfflineHandover): Promise<void> {
  const { shopId, code, nonce, handedOverAt } = handover;
  try {
    const body = { code, nonce, handedOverAt, confirm: true };
    await call('POST /shops/:id/verify-code', { params: { id: shopId }, body });
    forgetHandover(nonce);
  } catch (error) {
    if (!isApiError(error) || isWorthRetrying(error)) return;
    if (error.code === 'rate_limited' || error.code === 'unauthenticated') return;
    replace(nonce, { ...handover, conflict: { code: error.code, details: error.details } });
  }
}
