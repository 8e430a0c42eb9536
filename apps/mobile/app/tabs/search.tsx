import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FilterBar from '@/components/browse/FilterBar';
import LocationWelcome from '@/components/browse/LocationWelcome';
import RecentSearches from '@/components/search/RecentSearches';
import SearchField from '@/components/search/SearchField';
import SearchResults from '@/components/search/SearchResults';
import Screen from '@/components/shared/Screen';
import { withoutUnfinishedKana } from '@/lib/typing';
import { useSettled } from '@/lib/use-settled';
import { navigationRef } from '@/navigation/root-ref';
import { useNearbyQuery } from '@/stores/filters';
import { rememberSearch } from '@/stores/recent-searches';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useNearbyQuery();
  const [typed, setTyped] = useState('');
  const wanted = withoutUnfinishedKana(typed);
  const settled = useSettled(wanted);

  // A search is remembered when it is submitted or leads to food, never while it is being typed.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        if (navigationRef.getCurrentRoute()?.name === 'Listing') rememberSearch(wanted);
      }),
    [navigation, wanted],
  );

  if (!query) return <LocationWelcome />;
  return (
    <Screen scroll={false} title={t('common.tabs.Search')}>
      <View className="px-4 pb-1">
        <SearchField
          hideLabel
          label={t('geo.search.label')}
          placeholder={t('geo.search.placeholder')}
          value={typed}
          onChange={setTyped}
          onSubmit={() => rememberSearch(wanted)}
        />
      </View>
      <FilterBar />
      {wanted && settled ? (
        <SearchResults text={settled} query={query} />
      ) : (
        <RecentSearches
          onChoose={(text) => {
            setTyped(text);
            rememberSearch(text);
          }}
        />
      )}
    </Screen>
  );
}
