import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AlertsNotice from '@/components/favourites/AlertsNotice';
import FavouriteCard from '@/components/favourites/FavouriteCard';
import EmptyState from '@/components/shared/EmptyState';
import OutdatedNotice from '@/components/shared/OutdatedNotice';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import { useFavourites } from '@/lib/queries/favourites';
import { useLiveEvent } from '@/lib/queries/live';

export default function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFavourites();
  const { refetch } = query;
  const refresh = useCallback(() => void refetch(), [refetch]);
  useFocusEffect(refresh);
  useLiveEvent('message', refresh);
  return (
    <Screen title={t('common.tabs.Favourites')} onRefresh={refetch}>
      <QueryView query={query}>
        {(favourites) =>
          favourites.length === 0 ? (
            <EmptyState
              icon="favorite-border"
              title={t('account.favourites.emptyTitle')}
              hint={t('account.favourites.emptyHint')}
              action={{
                label: t('account.favourites.browse'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
              }}
            />
          ) : (
            <>
              <OutdatedNotice query={query} />
              <AlertsNotice />
              {favourites.map((favourite) => (
                <FavouriteCard key={favourite.shopId} favourite={favourite} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
