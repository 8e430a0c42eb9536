import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reservation } from '@food-rescue/core/contract/reservations';
import { savingsOf } from '@food-rescue/core/rules/impact';
import Card from '@/components/shared/Card';
import Text from '@/components/shared/Text';
import SavingsFigures from '@/components/impact/SavingsFigures';

export default function RescueSavings({
  reservation: { item, quantity },
}: {
  reservation: Reservation;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('impact.saved')}>
      <SavingsFigures savings={savingsOf(item, quantity)} />
      {item.weightGrams === null && <Text variant="caption">{t('impact.estimated')}</Text>}
    </Card>
  );
}
