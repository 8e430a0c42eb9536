import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FavouriteToggle from '@/components/favourites/FavouriteToggle';
import ListingRow from '@/components/listing/ListingRow';
import EarnedBadges from '@/components/reviews/EarnedBadges';
import ReviewFeed from '@/components/reviews/ReviewFeed';
import ShopPhotos from '@/components/reviews/ShopPhotos';
import ShopRating from '@/components/reviews/ShopRating';
import ShopWhereAndWhen from '@/components/reviews/ShopWhereAndWhen';
import StarSpread from '@/components/reviews/StarSpread';
import Button from '@/components/shared/Button';
import OutdatedNotice from '@/components/shared/OutdatedNotice';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import Text from '@/components/shared/Text';
import { useRefreshShop, useReputation, useShopPage } from '@/lib/queries/reviews';
import type { ScreenProps } from '@/navigation/routes';

export default function ShopDetailScreen({
  route,
  navigation,
}: ScreenProps<'ShopDetail'>): ReactElement {
  const { t } = useTranslation();
  const { shopId } = route.params;
  const page = useShopPage(shopId);
  const reputation = useReputation(shopId).data;
  const refresh = useRefreshShop(shopId);
  return (
    <Screen
      title={t('reviews.shopTitle')}
      headerRight={page.data && <FavouriteToggle shopId={shopId} shopName={page.data.shop.name} />}
      onRefresh={refresh}
    >
      <OutdatedNotice query={page} />
      <QueryView query={page}>
        {({ shop, listings }) => (
          <>
            <ShopPhotos urls={shop.photoUrls} />
            <View className="gap-1">
              <Text variant="title" role="heading" aria-level={2}>
                {shop.name}
              </Text>
              <View className="flex-row items-center gap-2">
                <Text>{t(`common.shopType.${shop.type}`)}</Text>
                <ShopRating shop={{ ...shop, badges: [] }} />
              </View>
            </View>
            <EarnedBadges shop={shop} />
            <Text variant="heading" role="heading" aria-level={2}>
              {t('reviews.available')}
            </Text>
            {listings.length === 0 && <Text>{t('reviews.nothingListed')}</Text>}
            {listings.map((listing) => (
              <ListingRow key={listing.id} listing={listing} />
            ))}
            <ShopWhereAndWhen shop={shop} />
            <Button
              variant="quiet"
              size="small"
              label={t('reviews.seller')}
              onPress={() => navigation.navigate('Seller', { shopId })}
            />
            {reputation && reputation.reviewCount > 0 && <StarSpread reputation={reputation} />}
            <ReviewFeed shopId={shopId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
