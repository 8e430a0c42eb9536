import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function CounterScreen(): ReactElement {
  return <Screen title="Counter">{null}</Screen>;
}
