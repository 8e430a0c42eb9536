import type { Reservation } from '@food-rescue/core/contract/reservations';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import { keepReservation } from './reservations';

export function useCancelTicket(): UseMutationResult<Reservation, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => call('POST /reservations/:id/cancel', { params: { id } }),
    onSuccess: (cancelled) => keepReservation(client, cancelled),
  });
}
