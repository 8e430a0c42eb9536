import type { NearbyListing } from '@food-rescue/core/contract/nearby';
import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListingRow from '@/components/listing/ListingRow';
import EmptyState from '@/components/shared/EmptyState';
import ListEnd from '@/components/shared/ListEnd';
import Loading from '@/components/shared/Loading';
import Notice from '@/components/shared/Notice';
import { useBottomClearance } from '@/components/shared/use-bottom-clearance';
import { useNow } from '@/lib/clock';
import { matchingWords } from '@/lib/offline-search';
import { useNearbyListings, useSavedListings } from '@/lib/queries/listings';
import { useIsOnline } from '@/lib/queries/online';
import { searchSaved } from '@/lib/saved-listings';
import { clearFilters, useFilters, type NearbyQuery } from '@/stores/filters';

interface Props {
  text: string;
  query: NearbyQuery;
}

function renderRow({ item }: { item: NearbyListing }): ReactElement {
  return (
    <View className="px-4 pb-3">
      <ListingRow showShop listing={item} />
    </View>
  );
}

/** Saved listings answer at once, and stay if the server cannot. */
export default function SearchResults({ text, query }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useIsOnline();
  const found = useNearbyListings(text);
  const saved = useSavedListings();
  const now = useNow(MINUTE_MS);
  const isFiltered = useFilters((state) => Object.values(state).some(Boolean));
  const paddingBottom = useBottomClearance();
  const listings = useMemo(
    () => found.data ?? matchingWords(searchSaved(saved ?? [], query, now), text),
    [found.data, saved, query, now, text],
  );
  const hasFailed = online && Boolean(found.error) && !found.isFetchNextPageError;

  function nothing(): ReactElement {
    if (!found.data && found.fetchStatus === 'fetching') return <Loading />;
    return (
      <EmptyState
        icon="search-off"
        tone="neutral"
        title={t('geo.search.noneTitle', { text })}
        hint={t(found.data ? 'geo.search.noneHint' : 'geo.search.noneSavedHint')}
        action={
          isFiltered ? { label: t('rescuing.filters.clear'), onPress: clearFilters } : undefined
        }
      />
    );
  }

  return (
    <>
      {(!online || hasFailed) && (
        <Notice
          icon="cloud-off"
          className="mx-4 mb-2"
          message={t(hasFailed ? 'geo.search.failed' : 'geo.search.offline')}
          action={
            hasFailed
              ? { label: t('common.retry'), onPress: () => void found.refetch() }
              : undefined
          }
        />
      )}
      <FlashList
        key={text}
        testID="search-results"
        data={listings}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={found.loadMore}
        onEndReachedThreshold={2}
        contentContainerStyle={{ paddingTop: 4, paddingBottom }}
        ListEmptyComponent={nothing()}
        ListFooterComponent={
          <View className="px-4">
            <ListEnd query={found} />
          </View>
        }
      />
    </>
  );
}
