import type { ReservationStatus } from '@food-rescue/core/rules/reservations';

/** A hint, heard by every API process after a commit, that something should be read again. */
export type Signal =
  | { topic: 'listing'; listingId: string; shopId: string }
  | { topic: 'shop'; shopId: string }
  | {
      topic: 'reservation';
      reservationId: string;
      shopId: string;
      userId: string | null;
      status: ReservationStatus;
    }
  /** The user's profile or memberships changed. */
  | { topic: 'account'; userId: string }
  | { topic: 'sessionEnded'; tokenHash: string }
  | { topic: 'message'; userId: string }
  /** Signals may have been missed; nothing cached can be trusted. */
  | { topic: 'gap' };

export type SignalListener = (signal: Signal) => void | Promise<void>;
