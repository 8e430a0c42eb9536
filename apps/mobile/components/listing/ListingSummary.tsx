import type { Listing } from '@food-rescue/core/contract/listings';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import LastCallFlag from '@/components/impact/LastCallFlag';
import ShopRating from '@/components/reviews/ShopRating';
import Card from '@/components/shared/Card';
import { CATEGORY_LOOKS } from '@/components/shared/categories';
import Icon from '@/components/shared/Icon';
import IconTile from '@/components/shared/IconTile';
import Photo from '@/components/shared/Photo';
import Pill from '@/components/shared/Pill';
import Text from '@/components/shared/Text';
import ListingFacts from './ListingFacts';
import Price from './Price';

/** What the food is, what is in it, and who made it. */
export default function ListingSummary({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shop, category, allergens } = listing;
  return (
    <Card className="p-0">
      <View>
        <Photo
          url={listing.photoUrl}
          category={category}
          className="aspect-[1.9] w-full rounded-t-card"
        />
        <View className="absolute -bottom-3 left-4 flex-row gap-2">
          <Pill
            solid
            tone="leaf"
            icon={CATEGORY_LOOKS[category].icon}
            label={t(`common.category.${category}`)}
          />
          <LastCallFlag listing={listing} />
        </View>
      </View>
      <View className="gap-2 px-4 pb-4 pt-6">
        <Text variant="section" role="heading" aria-level={2}>
          {listing.name}
        </Text>
        <Price listing={listing} variant="display" />
        <ListingFacts listing={{ ...listing, distanceM: undefined }} />
        {listing.description ? <Text>{listing.description}</Text> : null}
        <View accessible className="mt-1 flex-row gap-2.5 rounded-control bg-star-wash p-3">
          <Icon name="warning-amber" color="crust" />
          <View className="flex-1">
            <Text variant="label">{t('common.allergens')}</Text>
            <Text color="ink">{allergens || t('common.allergensNotStated')}</Text>
          </View>
        </View>
      </View>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
        className="flex-row items-center gap-3 border-t border-line px-4 py-3 active:opacity-60"
      >
        <IconTile icon="storefront" />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{shop.name}</Text>
          <ShopRating shop={shop} />
          <Text variant="caption">{shop.address}</Text>
        </View>
        <Icon name="chevron-right" size={22} color="muted" />
      </Pressable>
    </Card>
  );
}
