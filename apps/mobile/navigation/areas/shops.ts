import type { Area } from '../area';

export type ShopsParams = {
  ShopForm: { shopId?: string } | undefined;
  ShopTeam: { shopId: string };
  Seller: { shopId: string };
  ListingEditor: { shopId: string; listingId?: string };
};

export const shopsArea: Area<ShopsParams> = {
  ShopForm: { load: () => import('@/app/shop/shop-form'), path: 'shop-form/:shopId?' },
  ShopTeam: { load: () => import('@/app/shop/team'), path: 'shops/:shopId/team' },
  Seller: { load: () => import('@/app/browse/seller'), path: 'shops/:shopId/seller' },
  ListingEditor: {
    load: () => import('@/app/shop/listing-editor'),
    path: 'shops/:shopId/listing-editor/:listingId?',
  },
};
