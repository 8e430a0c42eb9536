import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ReviewForm from '@/components/reviews/ReviewForm';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import { useReservation } from '@/lib/queries/reservations';
import type { ScreenProps } from '@/navigation/routes';

export default function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const query = useReservation(route.params.reservationId);
  if (query.data) return <ReviewForm key={query.data.id} reservation={query.data} />;
  return (
    <Screen title={t('reviews.formTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
