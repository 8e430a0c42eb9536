import type { DemoCard } from '@food-rescue/core/rules/demo-cards';
import type { ChargeState, NoAnswer, PaymentProvider } from '../../ports/payments';

const DECLINED = { kind: 'declined', message: 'Your card was declined.' } as const;
const OUTCOMES = new Map<string, ChargeState | NoAnswer>([
  ['local_success', { kind: 'succeeded' }],
  ['local_decline', DECLINED],
  ['local_timeout', { kind: 'noAnswer' }],
] satisfies [DemoCard, ChargeState | NoAnswer][]);

/** Moves no money. The payment method picks the outcome; only the latest ones are remembered. */
export function localPayments(mostRemembered = 10_000): PaymentProvider {
  const settled = new Map<string, ChargeState>();

  function settle(ref: string, state: ChargeState): ChargeState {
    const earlier = settled.get(ref);
    if (earlier) return earlier;
    settled.set(ref, state);
    const [oldest = ref] = settled.keys();
    if (settled.size > mostRemembered) settled.delete(oldest);
    return state;
  }

  return {
    minimumYen: 1,
    prepare: async ({ paymentId }) => ({ kind: 'prepared', ref: `local_${paymentId}` }),
    charge: async (ref, paymentMethod) => {
      const outcome = OUTCOMES.get(paymentMethod) ?? DECLINED;
      return outcome.kind === 'noAnswer' ? outcome : settle(ref, outcome);
    },
    inspect: async (ref) => settled.get(ref) ?? { kind: 'open' },
    cancel: async (ref) => settle(ref, { kind: 'cancelled' }),
    refund: async ({ refundId }) => ({ kind: 'succeeded', ref: `local_${refundId}` }),
  };
}
