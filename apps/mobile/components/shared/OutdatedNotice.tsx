import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/lib/queries/online';
import Notice from './Notice';
import type { QueryState } from './QueryView';

interface Props {
  query: Pick<QueryState<unknown>, 'data' | 'error' | 'refetch'>;
  className?: string;
}

/** Says so when saved data is on show because the phone is offline or the last fetch failed. */
export default function OutdatedNotice({ query, className }: Props): ReactElement | null {
  const { t } = useTranslation();
  const online = useIsOnline();
  if (query.data === undefined || (online && !query.error)) return null;
  return (
    <Notice
      icon="cloud-off"
      className={className}
      message={t(online ? 'common.outdatedAfterFailure' : 'common.outdatedOffline')}
      action={
        online ? { label: t('common.retry'), onPress: () => void query.refetch() } : undefined
      }
    />
  );
}
