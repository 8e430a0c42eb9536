import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function ListingEditorScreen(): ReactElement {
  return <Screen title="ListingEditor">{null}</Screen>;
}
