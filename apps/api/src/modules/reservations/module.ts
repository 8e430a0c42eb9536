import { SECOND_MS } from '@food-rescue/core/rules/japan-time';
import type { Module } from '../../platform/module';
import { endLapsedHolds } from './holds';
import { reserve } from './reserve';
import {
  cancelOwnReservation,
  getOwnReservation,
  listOwnReservations,
  releaseBeforeDeletion,
} from './service';

export const reservationsModule: Module = {
  routes(route, ctx) {
    route('POST /reservations', ({ userId, headers, body }) =>
      reserve(ctx, { ...body, userId, idempotencyKey: headers['idempotency-key'] }),
    );
    route('GET /reservations', ({ userId, query }) => listOwnReservations(ctx, userId, query));
    route('GET /reservations/:id', ({ userId, params }) =>
      getOwnReservation(ctx, userId, params.id),
    );
    route('POST /reservations/:id/cancel', ({ userId, params }) =>
      cancelOwnReservation(ctx, userId, params.id),
    );
  },
  sweeps: [{ name: 'end lapsed holds', everyMs: SECOND_MS, run: endLapsedHolds }],
  reactions: { accountDeleting: (ctx, tx, { userId }) => releaseBeforeDeletion(ctx, tx, userId) },
};
