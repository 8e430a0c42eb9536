import type { Area } from '../area';

export type ShopsParams = {
  ShopForm: { shopId?: string } | undefined;
  Seller: { shopId: string };
  ListingEditor: { shopId: string; listingId?: string; copyOf?: string };
};

export const shopsArea: Area<ShopsParams> = {
  ShopForm: { load: () => import('@/app/shop/shop-form'), path: 'shop-form/:shopId?' },
  Seller: { load: () => import('@/app/browse/seller'), path: 'shops/:shopId/seller' },
  ListingEditor: {
    load: () => import('@/app/shop/listing-editor'),
    path: 'shops/:shopId/listing-editor/:listingId?',
  },
};
