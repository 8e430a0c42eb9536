import type { ChargeState, PaymentProvider } from '../../ports/payments';

/** Moves no money. The payment method picks the outcome. */
export function localPayments(): PaymentProvider {
  const settled = new Map<string, ChargeState>();
  const settle = (ref: string, state: ChargeState): ChargeState => {
    if (!settled.has(ref)) settled.set(ref, state);
    return settled.get(ref) ?? state;
  };
  return {
    minimumYen: 1,
    prepare: async ({ paymentId }) => ({ kind: 'prepared', ref: `local_${paymentId}` }),
    charge: async (ref, paymentMethod) => {
      if (paymentMethod === 'local_timeout') return { kind: 'noAnswer' };
      if (paymentMethod === 'local_success') return settle(ref, { kind: 'succeeded' });
      return settle(ref, { kind: 'declined', message: 'Your card was declined.' });
    },
    cancel: async (ref) => settle(ref, { kind: 'cancelled' }),
    refund: async ({ refundId }) => ({ kind: 'succeeded', ref: `local_${refundId}` }),
  };
}
