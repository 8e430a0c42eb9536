import type { UseInfiniteQueryResult } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export interface PagedQuery<Item> extends Pick<
  UseInfiniteQueryResult,
  'error' | 'fetchStatus' | 'isFetchingNextPage' | 'isFetchNextPageError'
> {
  data: Item[] | undefined;
  refetch: () => Promise<unknown>;
  loadMore: () => void;
}

/** A row that moved between two fetches can be on two pages. */
export function uniqueItems<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  return [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()];
}

/** An infinite query as one flat list. */
export function paged<Item>(
  result: UseInfiniteQueryResult,
  data: Item[] | undefined,
): PagedQuery<Item> {
  const { error, fetchStatus, isFetchingNextPage, isFetchNextPageError, refetch, hasNextPage } =
    result;
  return {
    data,
    error,
    fetchStatus,
    isFetchingNextPage,
    isFetchNextPageError,
    refetch,
    loadMore: () => {
      if (hasNextPage && !isFetchingNextPage) void result.fetchNextPage();
    },
  };
}
