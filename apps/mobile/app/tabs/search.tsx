import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function SearchScreen(): ReactElement {
  return <Screen title="Search">{null}</Screen>;
}
