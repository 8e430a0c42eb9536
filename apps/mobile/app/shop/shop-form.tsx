import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function ShopFormScreen(): ReactElement {
  return <Screen title="ShopForm">{null}</Screen>;
}
