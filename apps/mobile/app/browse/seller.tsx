import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function SellerScreen(): ReactElement {
  return <Screen title="Seller">{null}</Screen>;
}
