import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Button from '@/components/shared/Button';
import Chip from '@/components/shared/Chip';
import EmptyState from '@/components/shared/EmptyState';
import Text from '@/components/shared/Text';
import { useBottomClearance } from '@/components/shared/use-bottom-clearance';
import { clearRecentSearches, useRecentSearches } from '@/stores/recent-searches';

interface Props {
  onChoose: (text: string) => void;
}

export default function RecentSearches({ onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const searches = useRecentSearches((state) => state.searches);
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom }}
    >
      {searches.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('geo.search.startTitle')}
          hint={t('geo.search.startHint')}
        />
      ) : (
        <>
          <View className="flex-row items-center justify-between">
            <Text variant="heading" role="heading" aria-level={2}>
              {t('geo.search.recent')}
            </Text>
            <Button
              variant="quiet"
              size="small"
              label={t('geo.search.clear')}
              accessibilityLabel={t('geo.search.clearRecent')}
              onPress={clearRecentSearches}
            />
          </View>
          <View testID="recent-searches" className="flex-row flex-wrap gap-x-2">
            {searches.map(({ text }) => (
              <Chip key={text} icon="history" label={text} onPress={() => onChoose(text)} />
            ))}
          </View>
        </>
      )}
    </ScrollView>
  );
}
