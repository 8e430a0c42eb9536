import type { Listing } from '@food-rescue/core/contract/listings';
import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import { isOnSale } from '@food-rescue/core/rules/listings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QueryView from '@/components/shared/QueryView';
import Text from '@/components/shared/Text';
import { useNow } from '@/lib/clock';
import { useOwnListings } from '@/lib/queries/shop-editing';
import OwnListing from './OwnListing';

const MOST_TO_RELIST = 5;

interface Props {
  shopId: string;
  /** Shown until the full list has loaded, as when offline. */
  listings?: Listing[];
}

/** What is on sale or drafted, then the latest ended listing of each other food. */
function arrange(newestFirst: Listing[]): Listing[] {
  const current = newestFirst.filter(({ status }) => status === 'draft' || isOnSale(status));
  const ended = newestFirst.filter(
    (listing) =>
      [...current, ...newestFirst].find(({ name }) => name === listing.name) === listing &&
      !current.includes(listing),
  );
  return [...current.reverse(), ...ended.slice(0, MOST_TO_RELIST)];
}

export default function ShopListings({ shopId, listings }: Props): ReactElement {
  const { t } = useTranslation();
  const { data = listings, error, fetchStatus, refetch } = useOwnListings(shopId);
  const now = useNow(MINUTE_MS);
  return (
    <View className="gap-3">
      <QueryView query={{ data, error, fetchStatus, refetch }}>
        {(all) =>
          all.length === 0 ? (
            <Text>{t('shops.list.empty')}</Text>
          ) : (
            arrange(all).map((listing) => (
              <OwnListing key={listing.id} listing={listing} now={now} />
            ))
          )
        }
      </QueryView>
    </View>
  );
}
