import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function ShopDetailScreen(): ReactElement {
  return <Screen title="ShopDetail">{null}</Screen>;
}
