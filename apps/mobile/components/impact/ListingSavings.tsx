import type { Listing } from '@food-rescue/core/contract/listings';

interface Props {
  listing: Listing;
  quantity: number;
}

export default function ListingSavings(_props: Props): null {
  return null;
}
