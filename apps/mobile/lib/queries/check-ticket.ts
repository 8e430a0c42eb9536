import type { Order } from '@food-rescue/core/contract/counter';
import { isDueAnotherDay } from '@food-rescue/core/rules/counter';
import { readScan } from '@food-rescue/core/rules/ticket';
import { call } from '@/lib/api/client';
import { ApiError, isApiError, isWorthRetrying } from '@/lib/api/errors';
import { serverNow } from '@/lib/clock';
import { isOnline } from '@/lib/queries/online';
import { keepHandover, useOfflineHandovers } from '@/stores/offline-handovers';

// A customer is waiting, and the saved orders can answer instead.
const PATIENCE_MS = 5000;

export interface Attempt {
  code: string;
  nonce: string;
  confirm?: boolean;
}

type Food = Pick<Order, 'itemName' | 'quantity' | 'pickupAt' | 'pickupDay'>;

export type Verdict =
  | { kind: 'handOver'; food: Food; at: string; provisional: boolean }
  | { kind: 'anotherDay'; food: Food }
  | { kind: 'refused'; error: unknown }
  | { kind: 'unchecked' };

function refused(...reason: ConstructorParameters<typeof ApiError>): Verdict {
  return { kind: 'refused', error: new ApiError(...reason) };
}

async function checkOffline(shopId: string, attempt: Attempt, saved: Order[]): Promise<Verdict> {
  const matches = saved.filter(({ code }) => code === readScan(attempt.code)?.code);
  const order = matches.find(({ status }) => status === 'paid') ?? matches[0];
  if (!order) return { kind: 'unchecked' };
  const { id: orderId, status, collectedAt, itemName, quantity } = order;
  if (status === 'collected') return refused('already_collected', { details: { collectedAt } });
  if (status === 'noShow') return refused('ticket_no_show');
  if (status !== 'paid') return refused('ticket_cancelled');
  const at = new Date(serverNow()).toISOString();
  if (!attempt.confirm && isDueAnotherDay(order, at)) return { kind: 'anotherDay', food: order };
  await keepHandover({ ...attempt, shopId, orderId, itemName, quantity, handedOverAt: at });
  return { kind: 'handOver', food: order, at, provisional: true };
}

/** Asks the server, or the saved orders when it gives no answer. */
export async function checkTicket(
  shopId: string,
  attempt: Attempt,
  saved: Order[],
): Promise<Verdict> {
  const unsent = useOfflineHandovers
    .getState()
    .items.filter((each) => each.shopId === shopId && !each.conflict)
    .find(({ code }) => readScan(code)?.code === readScan(attempt.code)?.code);
  if (unsent)
    return refused('already_collected', { details: { collectedAt: unsent.handedOverAt } });
  if (!isOnline()) return checkOffline(shopId, attempt, saved);
  try {
    const { item, quantity, pickupAt, pickupDay, collectedAt } = await call(
      'POST /shops/:id/verify-code',
      { params: { id: shopId }, body: attempt, timeoutMs: PATIENCE_MS },
    );
    const food = { itemName: item.name, quantity, pickupAt, pickupDay };
    return { kind: 'handOver', food, at: collectedAt ?? pickupAt, provisional: false };
  } catch (error) {
    if (isWorthRetrying(error)) return checkOffline(shopId, attempt, saved);
    return isApiError(error, 'due_another_day')
      ? { kind: 'anotherDay', food: error.details as Food }
      : { kind: 'refused', error };
  }
}
