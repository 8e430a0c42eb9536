import type { ShopSummary } from '@food-rescue/core/contract/shops';

interface Props {
  shop: ShopSummary;
}

export default function ShopRating(_props: Props): null {
  return null;
}
