import { RADII_KM } from '@food-rescue/core/rules/distance';
import { CATEGORIES } from '@food-rescue/core/rules/listings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import BadgeFilter from '@/components/reviews/BadgeFilter';
import Button from '@/components/shared/Button';
import { CATEGORY_LOOKS } from '@/components/shared/categories';
import Chip from '@/components/shared/Chip';
import Segmented from '@/components/shared/Segmented';
import Sheet from '@/components/shared/Sheet';
import Text from '@/components/shared/Text';
import { useFilters, useWhereabouts } from '@/stores/filters';

function CategoryChips(): ReactElement[] {
  const { t } = useTranslation();
  const chosen = useFilters((state) => state.category);
  return CATEGORIES.map((category) => (
    <Chip
      key={category}
      icon={CATEGORY_LOOKS[category].icon}
      label={t(`common.category.${category}`)}
      selected={category === chosen}
      onPress={() => useFilters.setState({ category: category === chosen ? undefined : category })}
    />
  ));
}

/** One scrolling row of filters, edge to edge. Its first chip opens all of them in a sheet. */
export default function FilterBar(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const radius = useWhereabouts((state) => state.radius);
  const { pickupNow, badge } = useFilters();
  const within = `${radius} km`;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-1"
      >
        <Chip
          role="button"
          icon="tune"
          label={badge ? t('rescuing.filters.withBadge', { within }) : within}
          accessibilityLabel={t('rescuing.filters.open', { within })}
          selected={badge !== undefined}
          onPress={() => setOpen(true)}
        />
        <Chip
          icon="bolt"
          label={t('rescuing.filters.pickupNow')}
          selected={pickupNow}
          onPress={() => useFilters.setState({ pickupNow: !pickupNow })}
        />
        <CategoryChips />
      </ScrollView>
      <Sheet
        visible={open}
        title={t('rescuing.filters.title')}
        onClose={() => setOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setOpen(false)} />}
      >
        <View className="gap-2">
          <Text variant="label">{t('rescuing.filters.radius')}</Text>
          <Segmented
            label={t('rescuing.filters.radius')}
            options={RADII_KM.map((value) => ({ value, label: `${value} km` }))}
            value={radius}
            onChange={(value) => useWhereabouts.setState({ radius: value })}
          />
        </View>
        <View className="gap-1">
          <Text variant="label">{t('rescuing.filters.category')}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            <CategoryChips />
          </View>
        </View>
        <View className="gap-1">
          <Text variant="label">{t('rescuing.filters.badge')}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            <BadgeFilter />
          </View>
        </View>
      </Sheet>
    </View>
  );
}
