import type { Reservation } from '@food-rescue/core/contract/reservations';

interface Props {
  reservation: Reservation;
  compact?: boolean;
}

export default function ReviewPrompt(_props: Props): null {
  return null;
}
