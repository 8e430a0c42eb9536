import type { ReactElement } from 'react';
import { useFilters } from '@/stores/filters';
import BadgeChips from './BadgeChips';

export default function BadgeFilter(): ReactElement {
  const chosen = useFilters((filters) => filters.badge);
  return <BadgeChips chosen={chosen} onChoose={(badge) => useFilters.setState({ badge })} />;
}
