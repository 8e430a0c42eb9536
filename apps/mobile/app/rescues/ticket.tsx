import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function TicketScreen(): ReactElement {
  return <Screen title="Ticket">{null}</Screen>;
}
