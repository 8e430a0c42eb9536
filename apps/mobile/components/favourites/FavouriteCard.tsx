import type { Favourite } from '@food-rescue/core/contract/favourites';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import ShopRating from '@/components/reviews/ShopRating';
import Card from '@/components/shared/Card';
import IconTile from '@/components/shared/IconTile';
import SwitchRow from '@/components/shared/SwitchRow';
import Text from '@/components/shared/Text';
import { useChangeFavourite } from '@/lib/queries/favourites';
import FavouriteToggle from './FavouriteToggle';

export default function FavouriteCard({ favourite }: { favourite: Favourite }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shop, shopId, alertsOn, listingCount: count } = favourite;
  const change = useChangeFavourite(shopId);
  return (
    <Card className="px-4 pt-4">
      <View className="flex-row items-start gap-1 border-b border-line pb-3">
        <Pressable
          role="button"
          onPress={() => navigation.navigate('ShopDetail', { shopId })}
          className="flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          <IconTile icon="storefront" size={56} />
          <View className="flex-1 gap-0.5">
            <Text variant="heading" numberOfLines={2}>
              {shop.name}
            </Text>
            <ShopRating shop={shop} />
            <Text variant="label" color={count > 0 ? 'leaf' : 'muted'}>
              {count > 0
                ? t('account.favourites.listings', { count })
                : t('account.favourites.nothing')}
            </Text>
          </View>
        </Pressable>
        <FavouriteToggle shopId={shopId} shopName={shop.name} />
      </View>
      <SwitchRow
        label={t('account.favourites.alerts')}
        accessibilityLabel={t('account.favourites.alertsFor', { shop: shop.name })}
        value={alertsOn}
        disabled={change.isPending}
        onChange={(wanted) => change.mutate({ alertsOn: wanted })}
      />
    </Card>
  );
}
