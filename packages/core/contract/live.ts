import type { ReservationStatus } from '../rules/reservations';

/** What the server sends over the socket. Events say what changed; the app then fetches it. */
export interface LiveEvents {
  /** To the reservation's owner and its shop's members. */
  reservation(change: { reservationId: string; shopId: string; status: ReservationStatus }): void;
  /** To the shop's members, and to whoever watches the listing. */
  listing(change: { listingId: string; shopId: string }): void;
  /** To the shop's members. */
  shop(change: { shopId: string }): void;
  /** The caller's profile or memberships changed. */
  account(): void;
  /** A message waits in `GET /notifications`. */
  message(): void;
}

/** What the app sends over the socket. */
export interface LiveRequests {
  /** Follows one listing's stock, in place of the last; null follows none. */
  watchListing(listingId: string | null): void;
}
