import type { Membership } from '@food-rescue/core/contract/accounts';
import { useMe } from '@/lib/queries/me';
import { accountStore } from './account-store';

const useChosenShop = accountStore<{ shopId: string | null }>('current-shop', { shopId: null });

export function chooseShop(shopId: string): void {
  useChosenShop.setState({ shopId });
}

/** The shop that the Shop tab shows: the chosen one while still a member of it, else the first. */
export function useCurrentShop(): Membership | undefined {
  const memberships = useMe().data?.memberships;
  const chosen = useChosenShop((state) => state.shopId);
  return memberships?.find(({ shopId }) => shopId === chosen) ?? memberships?.[0];
}
