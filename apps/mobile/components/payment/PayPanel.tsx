import type { Reservation } from '@food-rescue/core/contract/reservations';
import type { ReactNode } from 'react';

interface Props {
  reservation: Reservation;
  disabled: boolean;
  onPaid: (reservation: Reservation) => void;
  children: ReactNode;
}

export default function PayPanel({ children }: Props): ReactNode {
  return children;
}
