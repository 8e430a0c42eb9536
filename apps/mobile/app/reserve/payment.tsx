import { CommonActions, useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Checkout from '@/components/checkout/Checkout';
import EmptyState from '@/components/shared/EmptyState';
import Loading from '@/components/shared/Loading';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import { saveCacheNow } from '@/lib/queries/cache';
import { useReservation } from '@/lib/queries/reservations';
import type { ScreenProps } from '@/navigation/routes';

export default function PaymentScreen({ route, navigation }: ScreenProps<'Payment'>): ReactElement {
  const { t } = useTranslation();
  const { reservationId } = route.params;
  const query = useReservation(reservationId);
  const focused = useIsFocused();
  const paid = Boolean(query.data?.paidAt);

  // The news may come from the pay call or from the socket; either way the ticket is saved first.
  useEffect(() => {
    if (!paid || !focused) return;
    void saveCacheNow()
      .catch(console.warn)
      .then(() => {
        // Back from the ticket leads to the tabs, not to the listing that was just bought.
        const tabs = navigation.getState().routes.slice(0, 1) as { name: string }[];
        const ticket = { name: 'Ticket', params: { reservationId } };
        navigation.dispatch(CommonActions.reset({ index: 1, routes: [...tabs, ticket] }));
      });
  }, [paid, focused, navigation, reservationId]);

  return (
    <Screen title={t('rescuing.payment.title')} scroll={false}>
      <QueryView query={query}>
        {(reservation) => {
          if (paid) return <Loading />;
          if (reservation.status === 'held') return <Checkout reservation={reservation} />;
          const charged = reservation.refundDue || reservation.status === 'refunded';
          return (
            <EmptyState
              icon="hourglass-disabled"
              tone="crust"
              title={t('rescuing.payment.endedTitle')}
              hint={t(charged ? 'rescuing.payment.endedRefund' : 'rescuing.payment.endedHint')}
              action={{
                label: t('rescuing.payment.backToListing'),
                onPress: () => navigation.popTo('Listing', { listingId: reservation.listingId }),
              }}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
