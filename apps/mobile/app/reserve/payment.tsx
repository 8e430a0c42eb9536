import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function PaymentScreen(): ReactElement {
  return <Screen title="Payment">{null}</Screen>;
}
