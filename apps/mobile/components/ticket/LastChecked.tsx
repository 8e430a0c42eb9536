import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Pill from '@/components/shared/Pill';
import { onServerClock, useNow } from '@/lib/clock';
import { formatMoment } from '@/lib/i18n/format';
import { useIsOnline } from '@/lib/queries/online';

/** Says when the server last confirmed the ticket, whenever it cannot do so now. */
export default function LastChecked({ query }: { query: UseQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  const online = useIsOnline();
  const now = useNow(MINUTE_MS);
  if (!query.data || (online && !query.error && query.failureCount === 0)) return null;
  const when = formatMoment(onServerClock(query.dataUpdatedAt), now);
  return (
    <View className="max-w-[220px]">
      <Pill icon="cloud-off" label={t('handover.lastChecked', { when })} />
    </View>
  );
}
