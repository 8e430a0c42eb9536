import type { Listing } from '@food-rescue/core/contract/listings';

interface Props {
  shopId: string;
  listings: Listing[];
}

export default function ShopListings(_props: Props): null {
  return null;
}
