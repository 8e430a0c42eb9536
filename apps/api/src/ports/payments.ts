/** No answer came, so the call may or may not have taken effect. */
export interface NoAnswer {
  kind: 'noAnswer';
}

export type ChargeState =
  | { kind: 'succeeded' }
  | { kind: 'declined'; message: string }
  /** Prepared, and not yet tried or still being tried. */
  | { kind: 'open' }
  | { kind: 'cancelled' };

export type RefundState =
  | { kind: 'succeeded'; ref: string }
  | { kind: 'pending'; ref: string }
  | { kind: 'failed'; message: string };

/**
 * A charge is prepared first and its reference stored, so that whatever happens to the answer of
 * `charge`, there is something to ask about or to cancel. Every call is safe to repeat.
 */
export interface PaymentProvider {
  readonly minimumYen: number;
  prepare(order: {
    paymentId: string;
    amountYen: number;
  }): Promise<{ kind: 'prepared'; ref: string } | NoAnswer>;
  /** Moves money at most once for a reference, however often it is called. */
  charge(ref: string, paymentMethod: string): Promise<ChargeState | NoAnswer>;
  inspect(ref: string): Promise<ChargeState | NoAnswer>;
  /** Makes sure that no money moves later; answers `succeeded` when it is too late for that. */
  cancel(ref: string): Promise<ChargeState | NoAnswer>;
  refund(order: { refundId: string; ref: string }): Promise<RefundState | NoAnswer>;
}
