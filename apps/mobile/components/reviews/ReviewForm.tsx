import type { Reservation } from '@food-rescue/core/contract/reservations';
import { MOST_COMMENT_CHARACTERS, commentLength } from '@food-rescue/core/rules/comments';
import { BADGES, daysLeftToReview } from '@food-rescue/core/rules/ratings';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/shared/Button';
import Card from '@/components/shared/Card';
import EmptyState from '@/components/shared/EmptyState';
import ErrorNotice from '@/components/shared/ErrorNotice';
import Field from '@/components/shared/Field';
import Screen from '@/components/shared/Screen';
import Text from '@/components/shared/Text';
import { serverNow } from '@/lib/clock';
import { useSendReview } from '@/lib/queries/reviews';
import { dropReviewDraft, editReviewDraft, useReviewDraft } from '@/stores/review-drafts';
import BadgeTile from './BadgeTile';
import ReviewThanks from './ReviewThanks';
import StarPicker from './StarPicker';

type Obstacle = 'review_before_pickup' | 'already_reviewed' | 'review_window_closed';

function obstacleTo({ collectedAt, reviewedAt }: Reservation): Obstacle | null {
  if (!collectedAt) return 'review_before_pickup';
  if (reviewedAt) return 'already_reviewed';
  return daysLeftToReview(collectedAt, serverNow()) === 0 ? 'review_window_closed' : null;
}

export default function ReviewForm({ reservation }: { reservation: Reservation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, shop, item } = reservation;
  const draft = useReviewDraft(id);
  const send = useSendReview(id, shop.id);
  const title = t('reviews.formTitle');
  const seeShop = (
    <Button
      label={t('reviews.seeShop')}
      onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
    />
  );

  if (send.data) {
    return (
      <Screen title={title} footer={seeShop}>
        <ReviewThanks shopName={shop.name} effect={send.data.effect} />
      </Screen>
    );
  }
  const obstacle = obstacleTo(reservation);
  if (obstacle && !send.isPending) {
    return (
      <Screen title={title} footer={seeShop}>
        <EmptyState icon="rate-review" title={t(`reviews.errors.${obstacle}`)} />
      </Screen>
    );
  }

  const counter = { length: commentLength(draft.comment), most: MOST_COMMENT_CHARACTERS };
  const tooLong = counter.length > counter.most;
  const footer = (
    <>
      <ErrorNotice error={send.error} />
      <Button
        label={t('reviews.send')}
        disabled={draft.stars === 0 || tooLong}
        busy={send.isPending}
        onPress={() => send.mutate(draft, { onSuccess: () => dropReviewDraft(id) })}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Card className="gap-2">
        <View>
          <Text variant="heading" className="text-center">
            {t('reviews.ask')}
          </Text>
          <Text variant="caption" className="text-center">{`${item.name} · ${shop.name}`}</Text>
        </View>
        <StarPicker stars={draft.stars} onChange={(stars) => editReviewDraft(id, { stars })} />
      </Card>
      <Text variant="label">{t('reviews.whatStoodOut')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {BADGES.map((badge) => {
          const checked = draft.tags.includes(badge);
          const tags = checked ? draft.tags.filter((tag) => tag !== badge) : [...draft.tags, badge];
          return (
            <BadgeTile
              key={badge}
              badge={badge}
              checked={checked}
              onPress={() => editReviewDraft(id, { tags })}
            />
          );
        })}
      </View>
      <Field
        multiline
        label={t('reviews.comment')}
        value={draft.comment}
        onChangeText={(comment) => editReviewDraft(id, { comment })}
        hint={`${counter.length} / ${counter.most}`}
        error={tooLong ? t('reviews.tooLong', counter) : undefined}
      />
      <Text variant="caption">{t('reviews.shownAs')}</Text>
    </Screen>
  );
}
