import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '@/components/shared/IconButton';
import { useAlertPermission, useChangeFavourite, useFavourites } from '@/lib/queries/favourites';
import { toast } from '@/stores/feedback';

interface Props {
  shopId: string;
  shopName: string;
}

export default function FavouriteToggle({ shopId, shopName }: Props): ReactElement {
  const { t } = useTranslation();
  const isFavourite = useFavourites().data?.some((favourite) => favourite.shopId === shopId);
  const change = useChangeFavourite(shopId);
  const { ask } = useAlertPermission();

  async function announce(): Promise<void> {
    const isAllowed = (await ask()) === 'granted';
    toast(t(`account.favourites.${isAllowed ? 'added' : 'addedWithoutAlerts'}`));
  }

  return (
    <IconButton
      icon={isFavourite ? 'favorite' : 'favorite-border'}
      color={isFavourite ? 'berry' : 'ink'}
      label={t(`account.favourites.${isFavourite ? 'remove' : 'add'}`, { shop: shopName })}
      disabled={change.isPending}
      onPress={() =>
        isFavourite
          ? change.mutate({})
          : change.mutate({ alertsOn: true }, { onSuccess: () => void announce() })
      }
    />
  );
}
