import type { NearbyListing } from '@food-rescue/core/contract/nearby';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ImpactPanel from '@/components/impact/ImpactPanel';
import ListingCard from '@/components/listing/ListingCard';
import ListEnd from '@/components/shared/ListEnd';
import OutdatedNotice from '@/components/shared/OutdatedNotice';
import QueryView from '@/components/shared/QueryView';
import Spinner from '@/components/shared/Spinner';
import Text from '@/components/shared/Text';
import { useBottomClearance } from '@/components/shared/use-bottom-clearance';
import { usePullToRefresh } from '@/components/shared/use-pull-to-refresh';
import NextPickup from '@/components/ticket/NextPickup';
import { useNearbyListings } from '@/lib/queries/listings';
import { useFilters, useOrigin } from '@/stores/filters';
import NothingNearby from './NothingNearby';
import { refreshPosition } from './use-fresh-position';

type Entry = NearbyListing | 'impact';

/** Food comes first; the impact panel follows a few cards down. */
const CARDS_BEFORE_IMPACT = 3;
const MAP_SWITCH_ROOM = 52;

function withImpactPanel(listings: NearbyListing[] = []): Entry[] {
  if (listings.length === 0) return [];
  return [
    ...listings.slice(0, CARDS_BEFORE_IMPACT),
    'impact',
    ...listings.slice(CARDS_BEFORE_IMPACT),
  ];
}

function renderEntry({ item }: { item: Entry }): ReactElement {
  return (
    <View className="px-4 pb-4">
      {item === 'impact' ? <ImpactPanel /> : <ListingCard listing={item} />}
    </View>
  );
}

export default function NearbyList(): ReactElement {
  const { t } = useTranslation();
  const nearby = useNearbyListings();
  const entries = useMemo(() => withImpactPanel(nearby.data), [nearby.data]);
  const refresh = usePullToRefresh(() => {
    void refreshPosition();
    return nearby.refetch();
  });
  const paddingBottom = useBottomClearance() + MAP_SWITCH_ROOM;

  const list = useRef<FlashListRef<Entry>>(null);
  useScrollToTop(list);
  const filters = useFilters();
  const origin = useOrigin();
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, origin]);

  return (
    <>
      <OutdatedNotice query={nearby} className="mx-4 mb-2" />
      <FlashList
        ref={list}
        testID="nearby-list"
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => (entry === 'impact' ? entry : entry.id)}
        getItemType={(entry) => typeof entry}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={nearby.loadMore}
        onEndReachedThreshold={3}
        contentContainerStyle={{ paddingBottom }}
        {...refresh}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-2 pt-1">
            <NextPickup />
            {entries.length > 0 && (
              <View className="flex-row items-center justify-between">
                <Text variant="heading" role="heading">
                  {t('rescuing.home.nearest')}
                </Text>
                {nearby.fetchStatus === 'fetching' && !nearby.isFetchingNextPage && <Spinner />}
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          <QueryView query={nearby}>
            {() => (
              <View className="px-4">
                <NothingNearby />
                <ImpactPanel />
              </View>
            )}
          </QueryView>
        }
        ListFooterComponent={
          <View className="px-4">
            <ListEnd query={nearby} />
          </View>
        }
      />
    </>
  );
}
