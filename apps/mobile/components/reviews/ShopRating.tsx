import type { ShopSummary } from '@food-rescue/core/contract/shops';
import { REVIEWS_FOR_RATING } from '@food-rescue/core/rules/ratings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/shared/Icon';
import Pill from '@/components/shared/Pill';
import Text from '@/components/shared/Text';
import { formatNumber } from '@/lib/i18n/format';
import BadgeName from './BadgeName';

interface Props {
  shop: Pick<ShopSummary, 'ratingAvg' | 'reviewCount' | 'badges'>;
}

export default function ShopRating({ shop }: Props): ReactElement {
  const { t } = useTranslation();
  if (shop.reviewCount < REVIEWS_FOR_RATING) return <Pill tone="leaf" label={t('reviews.new')} />;
  const stars = shop.ratingAvg.toFixed(1);
  const [strongest] = shop.badges;
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
      <View
        accessible
        role="img"
        aria-label={`${t('reviews.stars', { stars })}, ${t('reviews.total', { total: shop.reviewCount })}`}
        className="flex-row items-center gap-0.5"
      >
        <Icon name="star" size={16} color="star" />
        <Text variant="label">{stars}</Text>
        <Text variant="caption">{`(${formatNumber(shop.reviewCount)})`}</Text>
      </View>
      {strongest && <BadgeName badge={strongest} />}
    </View>
  );
}
