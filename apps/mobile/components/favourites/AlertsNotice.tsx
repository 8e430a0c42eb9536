import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '@/components/shared/Notice';
import { useAlertPermission } from '@/lib/queries/favourites';
import { useMe } from '@/lib/queries/me';

/** Says why alerts will not arrive, when they will not. */
export default function AlertsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, ask } = useAlertPermission();
  if (useMe().data?.notifyEnabled === false) {
    return <Notice icon="notifications-off" message={t('account.favourites.switchedOff')} />;
  }
  if (permission === 'denied') {
    return <Notice icon="notifications-off" message={t('account.favourites.denied')} />;
  }
  if (permission !== 'default') return null;
  const action = { label: t('account.favourites.allow'), onPress: () => void ask() };
  return <Notice icon="notifications" message={t('account.favourites.unasked')} action={action} />;
}
