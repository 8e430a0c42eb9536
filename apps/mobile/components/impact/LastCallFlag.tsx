import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '@food-rescue/core/contract/listings';
import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import { isLastCall } from '@food-rescue/core/rules/slots';
import { useNow } from '@/lib/clock';
import Pill from '@/components/shared/Pill';

export default function LastCallFlag({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  if (listing.status !== 'open' || !isLastCall(listing, now)) return null;
  return <Pill solid tone="crust" icon="schedule" label={t('impact.lastCall')} />;
}
