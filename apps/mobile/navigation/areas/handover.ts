import type { Area } from '../area';

export type HandoverParams = {
  Ticket: { reservationId: string };
  Counter: { shopId: string };
};

export const handoverArea: Area<HandoverParams> = {
  Ticket: { load: () => import('@/app/rescues/ticket'), path: 'tickets/:reservationId' },
  Counter: { load: () => import('@/app/shop/counter'), path: 'shops/:shopId/counter' },
};
