import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function ShopScreen(): ReactElement {
  return <Screen title="Shop">{null}</Screen>;
}
