import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function CreditsScreen(): ReactElement {
  return <Screen title="Credits">{null}</Screen>;
}
