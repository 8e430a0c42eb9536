import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function ReviewScreen(): ReactElement {
  return <Screen title="Review">{null}</Screen>;
}
