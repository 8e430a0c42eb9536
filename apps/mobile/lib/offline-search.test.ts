import { clearRecentSearches, rememberSearch, useRecentSearches } from '@/stores/recent-searches';
import { matchingWords } from './offline-search';
import { withoutUnfinishedKana } from './typing';

const SAVED = [
  { name: 'メロンパン', shop: { name: 'こむぎ堂' } },
  { name: '唐揚げ弁当', shop: { name: 'Deli Sakura' } },
  { name: 'Croissant', shop: { name: 'こむぎ堂' } },
];

test.each([
  ['パン', ['メロンパン']],
  ['ぱん', ['メロンパン']],
  ['ﾊﾟﾝ', ['メロンパン']],
  ['弁', ['唐揚げ弁当']],
  ['ＳＡＫＵＲＡ　弁当', ['唐揚げ弁当']],
  ['コムギ', ['メロンパン', 'Croissant']],
  ['croisant', ['Croissant']],
  ['パン 弁当', []],
  ['パイ', []],
])('offline, %s finds %j', (text, names) => {
  expect(matchingWords(SAVED, text).map(({ name }) => name)).toEqual(names);
});

test.each([
  ['しぶy', 'しぶ'],
  ['ぱｎ', 'ぱ'],
  ['bread ', 'bread'],
  ['弁当B', '弁当B'],
])('%j is searched as %j', (typed, searched) => {
  expect(withoutUnfinishedKana(typed)).toBe(searched);
});

test('the ten newest searches are kept, each spelling once', () => {
  const kept = () => useRecentSearches.getState().searches.map(({ text }) => text);
  for (const text of [...'abcdefghij', 'パン', ' ', 'e', 'ぱん']) rememberSearch(text);
  expect(kept()).toEqual(['ぱん', ...'ejihgfdcb']);
  clearRecentSearches();
  expect(kept()).toEqual([]);
});
