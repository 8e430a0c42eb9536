import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function MyImpactScreen(): ReactElement {
  return <Screen title="MyImpact">{null}</Screen>;
}
