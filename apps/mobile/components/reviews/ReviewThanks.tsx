import type { PostedReview } from '@food-rescue/core/contract/reviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/shared/Card';
import IconTile from '@/components/shared/IconTile';
import Text from '@/components/shared/Text';
import Emblem from './Emblem';
import ShopRating from './ShopRating';

interface Props {
  shopName: string;
  effect: PostedReview['effect'];
}

export default function ReviewThanks({ shopName, effect }: Props): ReactElement {
  const { t } = useTranslation();
  const celebrating = effect.earned.length > 0;
  return (
    <View className="grow justify-center gap-4">
      <View className={`items-center gap-4 rounded-card p-6 ${celebrating ? 'bg-star-wash' : ''}`}>
        {!celebrating && <IconTile icon="check" size={72} />}
        <View className="flex-row flex-wrap justify-center gap-4">
          {effect.earned.map((badge) => (
            <View key={badge} className="items-center gap-1">
              <Emblem badge={badge} size={96} />
              <Text variant="label">{t(`reviews.badge.${badge}`)}</Text>
            </View>
          ))}
        </View>
        <Text variant="section" role="alert" className="text-center">
          {celebrating ? t('reviews.earnedIt', { shop: shopName }) : t('reviews.thanks')}
        </Text>
      </View>
      <Card className="gap-3" title={shopName}>
        <ShopRating shop={{ ...effect, badges: [] }} />
      </Card>
    </View>
  );
}
