import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function ShopReportScreen(): ReactElement {
  return <Screen title="ShopReport">{null}</Screen>;
}
