import type { Review } from '@food-rescue/core/contract/reviews';
import { STARS } from '@food-rescue/core/rules/ratings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/shared/Icon';
import IconButton from '@/components/shared/IconButton';
import Text from '@/components/shared/Text';
import { serverNow } from '@/lib/clock';
import { describeError } from '@/lib/i18n/errors';
import { formatDay } from '@/lib/i18n/format';
import { reportReview } from '@/lib/queries/reviews';
import { confirm, toast } from '@/stores/feedback';
import BadgeName from './BadgeName';

interface Props {
  review: Review;
  reportable?: boolean;
}

export default function ReviewEntry({ review, reportable = false }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, author, stars, tags, comment, itemName, createdAt } = review;

  async function report(): Promise<void> {
    const sure = await confirm({
      title: t('reviews.reportAsk'),
      message: t('reviews.reportHint'),
      confirmLabel: t('reviews.reportYes'),
    });
    if (!sure) return;
    try {
      await reportReview(id);
      toast(t('reviews.reported'));
    } catch (error) {
      toast(describeError(error), { tone: 'error' });
    }
  }

  return (
    <View className="gap-1.5 border-t border-line pt-3">
      <View className="flex-row items-center gap-2">
        <Text variant="label" numberOfLines={1} className="flex-1">
          {author ?? t('reviews.formerUser')}
        </Text>
        <View accessible role="img" aria-label={t('reviews.stars', { stars })} className="flex-row">
          {STARS.map((star) => (
            <Icon key={star} name="star" size={16} color={star <= stars ? 'star' : 'line'} />
          ))}
        </View>
      </View>
      <Text variant="caption">{`${itemName} · ${formatDay(createdAt, serverNow())}`}</Text>
      {comment !== null && (
        <View className="flex-row items-center">
          <Text className="flex-1">{comment}</Text>
          {reportable && (
            <IconButton
              icon="outlined-flag"
              color="muted"
              label={t('reviews.report')}
              onPress={() => void report()}
            />
          )}
        </View>
      )}
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {tags.map((tag) => (
          <BadgeName key={tag} badge={tag} />
        ))}
      </View>
    </View>
  );
}
