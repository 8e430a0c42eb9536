import type { Badge } from '@food-rescue/core/rules/ratings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/shared/Button';
import Card from '@/components/shared/Card';
import ListEnd from '@/components/shared/ListEnd';
import QueryView from '@/components/shared/QueryView';
import Text from '@/components/shared/Text';
import { useReviews } from '@/lib/queries/reviews';
import BadgeChips from './BadgeChips';
import ReviewEntry from './ReviewEntry';

export default function ReviewFeed({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation();
  const [tag, setTag] = useState<Badge>();
  const query = useReviews(shopId, tag);
  return (
    <Card className="gap-3" title={t('reviews.reviews')}>
      <View className="flex-row flex-wrap gap-x-2">
        <BadgeChips chosen={tag} onChoose={setTag} />
      </View>
      <QueryView query={query}>
        {(reviews) =>
          reviews.length === 0 ? (
            <Text>{t('reviews.none')}</Text>
          ) : (
            reviews.map((review) => <ReviewEntry key={review.id} review={review} reportable />)
          )
        }
      </QueryView>
      <ListEnd query={query} />
      {query.hasMore && (
        <Button
          variant="secondary"
          size="small"
          label={t('reviews.more')}
          onPress={query.loadMore}
        />
      )}
    </Card>
  );
}
