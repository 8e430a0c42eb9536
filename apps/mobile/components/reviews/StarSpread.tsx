import type { Reputation } from '@food-rescue/core/contract/reviews';
import { REVIEWS_FOR_RATING, STARS } from '@food-rescue/core/rules/ratings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/shared/Card';
import Icon from '@/components/shared/Icon';
import Text from '@/components/shared/Text';
import { formatNumber } from '@/lib/i18n/format';
import ShareBar from './ShareBar';

export default function StarSpread({ reputation }: { reputation: Reputation }): ReactElement {
  const { t } = useTranslation();
  const { ratingAvg, reviewCount, spread } = reputation;
  return (
    <Card className="flex-row items-center gap-5">
      <View className="items-center">
        <Text variant="display">
          {reviewCount < REVIEWS_FOR_RATING ? t('reviews.new') : ratingAvg.toFixed(1)}
        </Text>
        <Text variant="caption">{t('reviews.total', { total: reviewCount })}</Text>
      </View>
      <View className="flex-1">
        {[...STARS].reverse().map((stars) => {
          const total = spread[stars - 1] ?? 0;
          return (
            <View
              key={stars}
              accessible
              role="img"
              aria-label={`${t('reviews.stars', { stars })}, ${t('reviews.total', { total })}`}
              className="flex-row items-center gap-1"
            >
              <Text variant="caption" className="min-w-2.5">
                {stars}
              </Text>
              <Icon name="star" size={12} color="star" />
              <ShareBar part={total} whole={reviewCount} color="star" />
              <Text variant="caption" className="min-w-7 text-right">
                {formatNumber(total)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
