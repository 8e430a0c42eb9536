import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function HowWeCountScreen(): ReactElement {
  return <Screen title="HowWeCount">{null}</Screen>;
}
