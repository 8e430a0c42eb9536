import type { Reservation } from '../contract/reservations';
import { MINUTE_MS, epochMs, shifted, type Instant } from './japan-time';
import { SLOT_MS } from './slots';

export const REMINDER_LEAD_MS = 30 * MINUTE_MS;

export interface Scan {
  code: string;
  /** Only a QR carries it. */
  secret?: string;
}

export function ticketQr({ code, secret }: Required<Scan>): string {
  return `FR1:${code}:${secret}`;
}

/** Reads a ticket's QR, or six digits as people type them. Anything else is null. */
export function readScan(text: string): Scan | null {
  const [, code, secret] = /^FR1:(\d{6}):([\w-]{1,64})$/.exec(text.trim()) ?? [];
  if (code && secret) return { code, secret };
  // A Japanese keyboard's hyphen key gives the long-vowel mark.
  const digits = text.normalize('NFKC').replace(/[\s\u2010-\u2015\u2212ー-]/g, '');
  return /^\d{6}$/.test(digits) ? { code: digits } : null;
}

export type TicketState =
  | 'unpaid'
  | 'paid'
  | 'due'
  | 'late'
  | 'collected'
  | 'cancelled'
  | 'refunding'
  | 'refunded'
  | 'shopCancelled'
  | 'noShow';

export function ticketState(
  ticket: Pick<Reservation, 'status' | 'pickupAt' | 'cancelledBy' | 'refundDue'>,
  now: Instant,
): TicketState {
  const { status } = ticket;
  if (status === 'held') return 'unpaid';
  if (status === 'collected' || status === 'noShow') return status;
  if (status === 'paid') {
    const sinceSlot = epochMs(now) - epochMs(ticket.pickupAt);
    if (sinceSlot < 0) return 'paid';
    return sinceSlot < SLOT_MS ? 'due' : 'late';
  }
  if (ticket.cancelledBy === 'shop') return 'shopCancelled';
  return ticket.refundDue ? 'refunding' : status;
}

export function reminderTime(pickupAt: Instant): Date {
  return shifted(pickupAt, -REMINDER_LEAD_MS);
}
