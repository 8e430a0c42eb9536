import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import LastCallFlag from '@/components/impact/LastCallFlag';
import ShopRating from '@/components/reviews/ShopRating';
import Card from '@/components/shared/Card';
import Photo from '@/components/shared/Photo';
import Text from '@/components/shared/Text';
import ListingFacts, { type ListingProps } from './ListingFacts';
import Price from './Price';

/** A listing with its photo across the top. A tap opens it. */
function ListingCard({ listing }: ListingProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      className="p-0"
      testID="listing-card"
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
    >
      <View>
        <Photo
          small
          url={listing.photoUrl}
          category={listing.category}
          className="aspect-[2.2] w-full rounded-t-card"
        />
        <View className="absolute left-3 top-3">
          <LastCallFlag listing={listing} />
        </View>
        <View className="absolute bottom-3 right-3 rounded-full bg-card px-3 pb-0.5 pt-1">
          <Price listing={listing} />
        </View>
      </View>
      <View className="gap-1.5 px-4 pb-4 pt-3">
        <Text variant="heading" numberOfLines={2}>
          {listing.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text numberOfLines={1} className="max-w-full">
            {listing.shop.name}
          </Text>
          <ShopRating shop={listing.shop} />
        </View>
        <ListingFacts listing={listing} />
      </View>
    </Card>
  );
}

export default memo(ListingCard);
