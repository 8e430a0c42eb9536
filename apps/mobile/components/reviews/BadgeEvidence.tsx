import type { Badge } from '@food-rescue/core/rules/ratings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QueryView from '@/components/shared/QueryView';
import Sheet from '@/components/shared/Sheet';
import Text from '@/components/shared/Text';
import { japanDay } from '@food-rescue/core/rules/japan-time';
import { useReputation, useReviews } from '@/lib/queries/reviews';
import Emblem from './Emblem';
import ReviewEntry from './ReviewEntry';

const COMMENTS_SHOWN = 3;

interface Props {
  shopId: string;
  badge: Badge;
  onClose: () => void;
}

export default function BadgeEvidence({ shopId, badge, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const reputation = useReputation(shopId);
  const comments = useReviews(shopId, badge).data?.filter(({ comment }) => comment !== null);
  const standing = reputation.data?.badges.find((one) => one.badge === badge);
  return (
    <Sheet visible title={t(`reviews.badge.${badge}`)} onClose={onClose}>
      <QueryView query={reputation}>
        {({ reviewCount }) => (
          <View className="items-center gap-2">
            <Emblem badge={badge} size={96} />
            <Text variant="heading" className="text-center">
              {t('reviews.saidSo', { tagged: standing?.tagged, total: reviewCount })}
            </Text>
            {standing?.since ? (
              <Text variant="caption">
                {t('reviews.since', { date: japanDay(standing.since).replaceAll('-', '/') })}
              </Text>
            ) : null}
          </View>
        )}
      </QueryView>
      <Text>{t('reviews.rule')}</Text>
      {comments?.slice(0, COMMENTS_SHOWN).map((review) => (
        <ReviewEntry key={review.id} review={review} />
      ))}
    </Sheet>
  );
}
