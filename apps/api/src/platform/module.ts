import type { ReservationStatus } from '@food-rescue/core/rules/reservations';
import type { FastifyInstance } from 'fastify';
import type { Tx } from '../db/store';
import type { Route } from '../http/route';
import type { ListingRow } from '../modules/listings/tables';
import type { ReservationRow } from '../modules/reservations/tables';
import type { Context } from './context';

/** What a module can react to, inside the transaction that caused it. */
export interface Happenings {
  reservationMoved: { reservation: ReservationRow; from: ReservationStatus };
  /** A listing was published. Reopening after a cancellation is not this. */
  listingOpened: { listing: ListingRow };
  /** Remove or anonymise what points to this user; throw a Refusal to stop the deletion. */
  accountDeleting: { userId: string };
}

export type Reactions = {
  [Name in keyof Happenings]?: (ctx: Context, tx: Tx, happening: Happenings[Name]) => Promise<void>;
};

/** Work that a transaction queues. It is retried until it returns, so it must be safe to repeat. */
export interface Job<Data extends object> {
  name: string;
  run(ctx: Context, data: Data): Promise<void>;
}

/** Work that the clock makes due. Every process runs it, so it must be safe to run at once. */
export interface Sweep {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<void>;
}

export interface Module {
  /** `app` is for what the endpoint table cannot say, such as a raw or multipart body. */
  routes?(route: Route, ctx: Context, app: FastifyInstance): void | Promise<void>;
  jobs?: Job<never>[];
  sweeps?: Sweep[];
  reactions?: Reactions;
}
