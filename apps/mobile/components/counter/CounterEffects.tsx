import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveEvent } from '@/lib/queries/live';
import { useMe } from '@/lib/queries/me';
import { useIsOnline } from '@/lib/queries/online';
import { toast } from '@/stores/feedback';
import { sendHandover, useOfflineHandovers } from '@/stores/offline-handovers';

const RESEND_MS = 15_000;

/** Announces new orders to staff, and sends the handovers that they made offline. */
export default function CounterEffects(): null {
  const { t } = useTranslation();
  const memberships = useMe().data?.memberships;
  useLiveEvent('reservation', ({ shopId, status }) => {
    if (status === 'paid' && memberships?.some((each) => each.shopId === shopId))
      toast(t('counter.newOrder'));
  });

  const online = useIsOnline();
  const next = useOfflineHandovers(({ items }) => items.find(({ conflict }) => !conflict));
  useEffect(() => {
    if (!online || !next) return;
    const send = (): void => void sendHandover(next);
    send();
    const timer = setInterval(send, RESEND_MS);
    return () => clearInterval(timer);
  }, [online, next]);
  return null;
}
