import type { Listing } from '@food-rescue/core/contract/listings';
import { SECOND_MS } from '@food-rescue/core/rules/japan-time';
import { isOffered } from '@food-rescue/core/rules/listings';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import FavouriteToggle from '@/components/favourites/FavouriteToggle';
import ListingSavings from '@/components/impact/ListingSavings';
import ListingSummary from '@/components/listing/ListingSummary';
import PickupTimeCard from '@/components/listing/PickupTimeCard';
import ReserveBar from '@/components/listing/ReserveBar';
import { useOrder } from '@/components/listing/use-order';
import OutdatedNotice from '@/components/shared/OutdatedNotice';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import { isApiError } from '@/lib/api/errors';
import { useNow } from '@/lib/clock';
import { useListing } from '@/lib/queries/listings';
import type { ScreenProps } from '@/navigation/routes';

function OpenListing({
  listing,
  query,
}: {
  listing: Listing;
  query: UseQueryResult;
}): ReactElement {
  const now = useNow(5 * SECOND_MS);
  const order = useOrder(listing, now);
  const scroll = useRef<ScrollView>(null);
  return (
    <Screen
      title={listing.shop.name}
      headerRight={<FavouriteToggle shopId={listing.shopId} shopName={listing.shop.name} />}
      scrollRef={scroll}
      footer={
        <ReserveBar
          listing={listing}
          order={order}
          now={now}
          onChangeTime={() => scroll.current?.scrollToEnd()}
        />
      }
    >
      <OutdatedNotice query={query} />
      <ListingSummary listing={listing} />
      <ListingSavings listing={listing} quantity={order.quantity} />
      {isOffered(listing, now) && <PickupTimeCard listing={listing} order={order} now={now} />}
    </Screen>
  );
}

export default function ListingScreen({ route }: ScreenProps<'Listing'>): ReactElement {
  const { t } = useTranslation();
  const query = useListing(route.params.listingId);
  const listing = isApiError(query.error, 'not_found') ? undefined : query.data;
  if (listing) return <OpenListing key={listing.id} listing={listing} query={query} />;
  return (
    <Screen title={t('rescuing.listing.title')}>
      <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}
