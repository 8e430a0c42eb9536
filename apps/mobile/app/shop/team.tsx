import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function ShopTeamScreen(): ReactElement {
  return <Screen title="ShopTeam">{null}</Screen>;
}
