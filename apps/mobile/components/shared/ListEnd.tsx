import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '@/lib/queries/paging';
import ErrorNotice from './ErrorNotice';
import Spinner from './Spinner';

/** The foot of a paged list: the next page is coming, or could not be fetched. */
export default function ListEnd({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  if (query.isFetchingNextPage) {
    return (
      <View className="py-4">
        <Spinner />
      </View>
    );
  }
  return query.isFetchNextPageError ? (
    <ErrorNotice error={query.error} onRetry={query.loadMore} />
  ) : null;
}
