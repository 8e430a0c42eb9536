import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import LastChecked from '@/components/ticket/LastChecked';
import TicketActions from '@/components/ticket/TicketActions';
import TicketCard from '@/components/ticket/TicketCard';
import { useReservation } from '@/lib/queries/reservations';
import type { ScreenProps } from '@/navigation/routes';

export default function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactElement {
  const { t } = useTranslation();
  const query = useReservation(route.params.reservationId);
  return (
    <Screen
      title={t('handover.title')}
      headerRight={<LastChecked query={query} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(ticket) => (
          <>
            <TicketCard key={ticket.id} ticket={ticket} />
            <TicketActions ticket={ticket} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
