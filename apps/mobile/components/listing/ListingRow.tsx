import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Card from '@/components/shared/Card';
import Photo from '@/components/shared/Photo';
import Text from '@/components/shared/Text';
import ListingFacts, { type ListingProps } from './ListingFacts';
import Price from './Price';

/** A listing beside a thumbnail, for a shop's page or the map. A tap opens it. */
export default function ListingRow({
  listing,
  showShop = false,
}: ListingProps & { showShop?: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      className="flex-row items-center gap-3 p-3"
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
    >
      <Photo
        small
        url={listing.photoUrl}
        category={listing.category}
        className="h-20 w-20 rounded-control"
      />
      <View className="flex-1 gap-0.5">
        {showShop && (
          <Text variant="caption" numberOfLines={1}>
            {listing.shop.name}
          </Text>
        )}
        <Text variant="label" numberOfLines={2}>
          {listing.name}
        </Text>
        <Price listing={listing} variant="heading" />
        <ListingFacts listing={listing} />
      </View>
    </Card>
  );
}
