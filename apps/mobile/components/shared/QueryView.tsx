import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isApiError } from '@/lib/api/errors';
import { describeError } from '@/lib/i18n/errors';
import EmptyState from './EmptyState';
import Loading from './Loading';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => Promise<unknown>;
}

interface Props<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data once there is any; until then its loading, offline or error state. */
export default function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title={t('common.offlineTitle')}
        hint={t('common.offlineHint')}
      />
    );
  }
  if (!query.error || query.fetchStatus === 'fetching') return <Loading />;
  const gone = isApiError(query.error, 'not_found');
  return (
    <EmptyState
      icon={gone ? 'search-off' : 'error-outline'}
      tone={gone ? 'neutral' : 'danger'}
      title={t('common.couldNotLoad')}
      hint={describeError(query.error)}
      action={gone ? undefined : { label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
