import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function RescuesScreen(): ReactElement {
  return <Screen title="Rescues">{null}</Screen>;
}
