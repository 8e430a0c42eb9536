import type { Instant } from '@food-rescue/core/rules/japan-time';
import { cancelDeadline, isInTimeToCancel } from '@food-rescue/core/rules/reservations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '@/components/shared/Notice';
import { formatMoment } from '@/lib/i18n/format';

/** Says before paying until when this pickup can be cancelled, or that it cannot. */
export default function CancelTerms({
  pickupAt,
  now,
}: {
  pickupAt: Instant;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  if (!isInTimeToCancel(pickupAt, now))
    return <Notice message={t('rescuing.listing.tooNearToCancel')} />;
  const deadline = formatMoment(cancelDeadline(pickupAt), now);
  return (
    <Notice
      tone="leaf"
      icon="event-available"
      message={t('rescuing.listing.cancelUntil', { deadline })}
    />
  );
}
