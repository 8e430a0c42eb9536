import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function FavouritesScreen(): ReactElement {
  return <Screen title="Favourites">{null}</Screen>;
}
