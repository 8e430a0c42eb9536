import type { Shop, ShopSummary } from '@food-rescue/core/contract/shops';
import type { ShopRow } from './tables';

export function toShopSummary(row: ShopRow): ShopSummary {
  const { id, name, type, address, lat, lng, reviewCount, badges } = row;
  return {
    id,
    name,
    type,
    address,
    lat,
    lng,
    ratingAvg: row.ratingTenths / 10,
    reviewCount,
    badges,
  };
}

export function toShop(row: ShopRow): Shop {
  const { phone, sellerName, representative, hours, photoUrls, status } = row;
  const createdAt = row.createdAt.toISOString();
  return {
    ...toShopSummary(row),
    phone,
    sellerName,
    representative,
    hours,
    photoUrls,
    status,
    createdAt,
  };
}
