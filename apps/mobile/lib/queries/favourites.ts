import type { Favourite } from '@food-rescue/core/contract/favourites';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AlertPermission } from '@/lib/alert';
import { call } from '@/lib/api/client';
import { alertPermission, askForAlerts } from '@/lib/device/alerts';
import { toastError } from '@/lib/toast-error';

const FAVOURITES = ['favourites'];
const PERMISSION = ['alert-permission'];

export function useFavourites(): UseQueryResult<Favourite[]> {
  return useQuery({
    queryKey: FAVOURITES,
    queryFn: async () => (await call('GET /favourites')).items,
    meta: { persist: true },
  });
}

/** Without `alertsOn`, the favourite is removed. */
export function useChangeFavourite(
  shopId: string,
): UseMutationResult<unknown, Error, { alertsOn?: boolean }> {
  const client = useQueryClient();
  const params = { shopId };
  return useMutation({
    mutationFn: ({ alertsOn }): Promise<unknown> =>
      alertsOn === undefined
        ? call('DELETE /favourites/:shopId', { params })
        : call('PUT /favourites/:shopId', { params, body: { alertsOn } }),
    onSuccess: () => client.invalidateQueries({ queryKey: FAVOURITES }),
    onError: (error) => toastError(error),
  });
}

/** Read again whenever the app returns, since it is changed in the system's settings. */
export function useAlertPermission(): {
  permission: AlertPermission | undefined;
  ask: () => Promise<AlertPermission>;
} {
  const client = useQueryClient();
  const { data } = useQuery({
    queryKey: PERMISSION,
    queryFn: alertPermission,
    networkMode: 'always',
    staleTime: 0,
  });
  const ask = async (): Promise<AlertPermission> => {
    const answer = await askForAlerts();
    client.setQueryData(PERMISSION, answer);
    return answer;
  };
  return { permission: data, ask };
}
