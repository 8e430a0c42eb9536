import { foldForSearch } from '@food-rescue/core/rules/text';
import { accountStore } from './account-store';

const MOST_RECENT_SEARCHES = 10;

export interface RecentSearch {
  text: string;
  at: string;
}

/** Newest first. Kept on this device only. */
export const useRecentSearches = accountStore<{ searches: RecentSearch[] }>('recent-searches', {
  searches: [],
});

export function rememberSearch(typed: string): void {
  const text = typed.trim();
  if (!text) return;
  useRecentSearches.setState(({ searches }) => ({
    searches: [
      { text, at: new Date().toISOString() },
      ...searches.filter((search) => foldForSearch(search.text) !== foldForSearch(text)),
    ].slice(0, MOST_RECENT_SEARCHES),
  }));
}

export function clearRecentSearches(): void {
  useRecentSearches.setState({ searches: [] });
}
