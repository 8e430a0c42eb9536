import type { Area } from '../area';

export type ReviewsParams = {
  ShopDetail: { shopId: string };
  Review: { reservationId: string };
  Reputation: { shopId: string };
};

export const reviewsArea: Area<ReviewsParams> = {
  ShopDetail: { load: () => import('@/app/browse/shop-detail'), path: 'shops/:shopId' },
  Review: { load: () => import('@/app/rescues/review'), path: 'tickets/:reservationId/review' },
  Reputation: { load: () => import('@/app/shop/reputation'), path: 'shops/:shopId/reputation' },
};
