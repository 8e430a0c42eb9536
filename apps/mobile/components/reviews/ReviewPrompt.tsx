import type { Reservation } from '@food-rescue/core/contract/reservations';
import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import { daysLeftToReview } from '@food-rescue/core/rules/ratings';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/shared/Button';
import Card from '@/components/shared/Card';
import Text from '@/components/shared/Text';
import { useNow } from '@/lib/clock';
import { useMe } from '@/lib/queries/me';

interface Props {
  reservation: Reservation;
  compact?: boolean;
}

export default function ReviewPrompt({ reservation, compact }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { id, shopId, collectedAt, reviewedAt } = reservation;
  const worksThere = useMe().data?.memberships.some((member) => member.shopId === shopId);
  const days = collectedAt && !reviewedAt ? daysLeftToReview(collectedAt, now) : 0;
  if (days === 0 || worksThere) return null;
  const offer = (
    <View className="flex-row items-center gap-3">
      <Text variant="caption" className="flex-1">
        {days === 1 ? t('reviews.lastDay') : t('reviews.daysLeft', { days })}
      </Text>
      <Button
        size="small"
        variant={compact ? 'secondary' : 'primary'}
        icon="star"
        label={t('reviews.review')}
        onPress={() => navigation.navigate('Review', { reservationId: id })}
      />
    </View>
  );
  return compact ? (
    offer
  ) : (
    <Card className="gap-3" title={t('reviews.ask')}>
      {offer}
    </Card>
  );
}
