import type { BadgeStanding } from '@food-rescue/core/contract/reviews';
import { BADGE_PERCENT, reviewsToEarn, reviewsToLose } from '@food-rescue/core/rules/ratings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '@/components/shared/Text';
import Emblem from './Emblem';
import ShareBar from './ShareBar';

interface Props {
  standing: BadgeStanding;
  total: number;
}

export default function BadgeProgress({ standing, total }: Props): ReactElement {
  const { t } = useTranslation();
  const { badge, tagged } = standing;
  const needed = reviewsToEarn(tagged, total);
  const held = needed === 0;
  return (
    <View className="flex-row items-center gap-3 border-t border-line pt-3">
      <View className={held ? '' : 'opacity-40'}>
        <Emblem badge={badge} size={44} />
      </View>
      <View className="flex-1 gap-1.5">
        <Text variant="label">{t(`reviews.badge.${badge}`)}</Text>
        <ShareBar
          part={tagged}
          whole={total}
          color={held ? 'leaf' : 'outline'}
          markPercent={BADGE_PERCENT}
        />
        <Text variant="caption">{t('reviews.saidSo', { tagged, total })}</Text>
        <Text variant="tag" color={held ? 'leaf' : 'body'}>
          {held
            ? t('reviews.toLose', { needed: reviewsToLose(tagged, total) })
            : t('reviews.toEarn', { needed })}
        </Text>
      </View>
    </View>
  );
}
