import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function SavedCardsScreen(): ReactElement {
  return <Screen title="SavedCards">{null}</Screen>;
}
