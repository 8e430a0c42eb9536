import type { Reservation } from '@food-rescue/core/contract/reservations';
import type { DemoCard } from '@food-rescue/core/rules/demo-cards';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import ActionBar from '@/components/shared/ActionBar';
import Button from '@/components/shared/Button';
import ErrorNotice from '@/components/shared/ErrorNotice';
import { isApiError } from '@/lib/api/errors';
import { formatYen } from '@/lib/i18n/format';
import { usePay } from '@/lib/queries/paying';
import CardChoice from './CardChoice';

interface Props {
  reservation: Reservation;
  disabled: boolean;
  onPaid: (reservation: Reservation) => void;
  children: ReactNode;
}

/** The order's summary, the choice of card, and a pinned button that pays or tries again. */
export default function PayPanel({ reservation, disabled, onPaid, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [card, setCard] = useState<DemoCard>('local_success');
  const pay = usePay(reservation.id);
  const scroller = useRef<ScrollView>(null);

  function choose(chosen: DemoCard): void {
    setCard(chosen);
    pay.reset();
  }

  // The message takes room from the page, so the cards are shown once the page has its new size.
  function showCardsAfterDecline(): void {
    if (isApiError(pay.error, 'payment_declined')) scroller.current?.scrollToEnd();
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        onLayout={showCardsAfterDecline}
        contentContainerStyle={{ padding: 16, gap: 16 }}
      >
        {children}
        <CardChoice value={card} disabled={pay.isPending} onChange={choose} />
      </ScrollView>
      <ActionBar>
        <ErrorNotice error={pay.error} />
        <Button
          variant="pay"
          label={t('money.pay', { amount: formatYen(reservation.amountYen) })}
          busy={pay.isPending}
          disabled={disabled}
          onPress={() => pay.mutate(card, { onSuccess: onPaid })}
        />
      </ActionBar>
    </>
  );
}
