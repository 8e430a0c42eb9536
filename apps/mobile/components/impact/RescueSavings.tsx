import type { Reservation } from '@food-rescue/core/contract/reservations';

interface Props {
  reservation: Reservation;
}

export default function RescueSavings(_props: Props): null {
  return null;
}
