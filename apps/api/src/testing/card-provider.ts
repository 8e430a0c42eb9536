import { localPayments } from '../adapters/payments/local';
import type { PaymentProvider } from '../ports/payments';

/** A card that is charged, but whose answer never arrives. */
export const LOST_ANSWER = 'lost_answer';

export interface WatchedProvider extends PaymentProvider {
  /** Yen by reference, in the provider's own books. */
  taken: Map<string, number>;
  returned: Map<string, number>;
  /** Each call's name, in order. */
  calls: string[];
  refusesRefunds: boolean;
  /** Work to do once, just before the next call of that name takes effect. */
  before: Map<string, () => Promise<unknown>>;
}

/** The local provider with a ledger, and with faults on demand. */
export function watchedProvider(): WatchedProvider {
  const local = localPayments();
  const amounts = new Map<string, number>();
  const refundIds = new Set<string>();

  async function enter(name: string): Promise<void> {
    const work = provider.before.get(name);
    provider.before.delete(name);
    provider.calls.push(name);
    await work?.();
  }

  const provider: WatchedProvider = {
    ...local,
    taken: new Map(),
    returned: new Map(),
    calls: [],
    refusesRefunds: false,
    before: new Map(),
    prepare: async (order) => {
      await enter('prepare');
      const prepared = await local.prepare(order);
      if (prepared.kind === 'prepared') amounts.set(prepared.ref, order.amountYen);
      return prepared;
    },
    charge: async (ref, method) => {
      await enter('charge');
      const state = await local.charge(ref, method === LOST_ANSWER ? 'local_success' : method);
      if (state.kind === 'succeeded') provider.taken.set(ref, amounts.get(ref) ?? 0);
      return method === LOST_ANSWER ? { kind: 'noAnswer' } : state;
    },
    inspect: (ref) => enter('inspect').then(() => local.inspect(ref)),
    refund: async ({ refundId, ref }) => {
      await enter('refund');
      if (provider.refusesRefunds) return { kind: 'failed', message: 'The bank is closed' };
      if (!refundIds.has(refundId)) {
        refundIds.add(refundId);
        provider.returned.set(ref, (provider.returned.get(ref) ?? 0) + (amounts.get(ref) ?? 0));
      }
      return local.refund({ refundId, ref });
    },
  };
  return provider;
}

export function sumOf(amounts: Iterable<number>): number {
  return [...amounts].reduce((sum, each) => sum + each, 0);
}
