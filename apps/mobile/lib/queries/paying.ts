import type { Reservation } from '@food-rescue/core/contract/reservations';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { call } from '@/lib/api/client';
import { useIdempotencyKey } from '@/lib/api/idempotency';
import { keys } from './keys';

/** Pays for a hold with a payment method. Until the outcome is known, a repeat is the same try. */
export function usePay(id: string): UseMutationResult<Reservation, Error, string> {
  const client = useQueryClient();
  const idempotency = useIdempotencyKey();
  return useMutation({
    mutationFn: (paymentMethod: string) =>
      call('POST /reservations/:id/pay', {
        params: { id },
        body: { paymentMethod },
        headers: idempotency.headersFor({ id, paymentMethod }),
      }),
    onSettled: (_paid, error) => idempotency.ended(error),
    // The payment may have gone through although its answer was lost.
    onError: () => void client.invalidateQueries({ queryKey: keys.reservation(id) }),
  });
}
