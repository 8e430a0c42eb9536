import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function ListingScreen(): ReactElement {
  return <Screen title="Listing">{null}</Screen>;
}
