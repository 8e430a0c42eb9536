import type { Place } from '@food-rescue/core/contract/places';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ErrorNotice from '@/components/shared/ErrorNotice';
import LinkRow from '@/components/shared/LinkRow';
import Loading from '@/components/shared/Loading';
import Notice from '@/components/shared/Notice';
import { useIsOnline } from '@/lib/queries/online';
import { usePlaceSuggestions } from '@/lib/queries/places';
import { withoutUnfinishedKana } from '@/lib/typing';
import { useSettled } from '@/lib/use-settled';
import { chooseArea } from '@/stores/filters';
import SearchField from './SearchField';

interface Props {
  onPicked: () => void;
}

export default function AreaPicker({ onPicked }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const online = useIsOnline();
  const [text, setText] = useState('');
  const wanted = withoutUnfinishedKana(text);
  const asked = useSettled(wanted);
  const suggestions = usePlaceSuggestions(asked);
  const isCurrent = asked === wanted && !suggestions.isPlaceholderData;
  const inJapanese = i18n.language === 'ja';

  function nameOf(place: Place): string {
    const name = inJapanese ? place.name : place.nameEn;
    // Some tram stops already end in 駅.
    return place.kind === 'station'
      ? t('geo.area.station', { name: name.replace(/駅$| Station$/, '') })
      : name;
  }

  function pick(place: Place): void {
    chooseArea({ ...place, name: nameOf(place) });
    onPicked();
  }

  function results(): ReactElement | ReactElement[] | null {
    const places = suggestions.data;
    if (!wanted) return null;
    if (!online && !(isCurrent && places))
      return <Notice icon="cloud-off" message={t('geo.area.offline')} />;
    if (suggestions.error)
      return <ErrorNotice error={suggestions.error} onRetry={() => void suggestions.refetch()} />;
    if (!places?.length) {
      return places && isCurrent ? (
        <Notice icon="search-off" message={t('geo.area.none', { text: wanted })} />
      ) : (
        <Loading />
      );
    }
    return places.map((place) => (
      <LinkRow
        key={`${place.kind} ${place.name} ${place.lat} ${place.lng}`}
        icon={place.kind === 'station' ? 'train' : 'place'}
        tone={place.kind === 'station' ? 'leaf' : 'neutral'}
        label={nameOf(place)}
        hint={inJapanese ? place.region : place.regionEn}
        onPress={() => pick(place)}
      />
    ));
  }

  return (
    <View className="gap-2">
      <SearchField
        label={t('geo.area.label')}
        placeholder={t('geo.area.placeholder')}
        value={text}
        onChange={setText}
        onSubmit={() => {
          const best = suggestions.data?.[0];
          if (best && isCurrent) pick(best);
        }}
      />
      <View>{results()}</View>
    </View>
  );
}
