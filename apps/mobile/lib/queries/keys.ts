/**
 * Start a query's key with one of these and live events keep it fresh (see live.ts), for example
 * `[...keys.shop(shopId), 'dashboard']`. Every query on screen is fetched again after a reconnect.
 */
export const keys = {
  me: ['me'] as const,
  /** Anything that lists food on offer: nearby, pins, search. */
  listings: ['listings'] as const,
  listing: (id: string) => ['listing', id] as const,
  /** Anything drawn from the caller's own rescues: lists, impact. */
  reservations: ['reservations'] as const,
  reservation: (id: string) => ['reservation', id] as const,
  shop: (id: string) => ['shop', id] as const,
  messages: ['messages'] as const,
};
