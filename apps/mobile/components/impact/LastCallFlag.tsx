import type { Listing } from '@food-rescue/core/contract/listings';

interface Props {
  listing: Listing;
}

export default function LastCallFlag(_props: Props): null {
  return null;
}
