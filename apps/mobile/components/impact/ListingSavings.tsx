import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '@food-rescue/core/contract/listings';
import { savingsOf } from '@food-rescue/core/rules/impact';
import Card from '@/components/shared/Card';
import Text from '@/components/shared/Text';
import SavingsFigures from '@/components/impact/SavingsFigures';

export default function ListingSavings({
  listing,
  quantity,
}: {
  listing: Listing;
  quantity: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('impact.wouldSave')}>
      {listing.reason && listing.reason !== 'other' && (
        <Text>{t(`impact.reason.${listing.reason}`)}</Text>
      )}
      <SavingsFigures savings={savingsOf(listing, Math.max(1, quantity))} />
      {listing.weightGrams === null && <Text variant="caption">{t('impact.estimated')}</Text>}
    </Card>
  );
}
