import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function ReputationScreen(): ReactElement {
  return <Screen title="Reputation">{null}</Screen>;
}
