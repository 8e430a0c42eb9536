import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 62;
export const TAB_BAR_GAP = 8;

/** True inside a tab, where the tab bar floats over the content. */
export const UnderTabBar = createContext(false);

/** The room to leave at the end of a list for the home bar and, in a tab, the tab bar. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return bottom + 16 + (useContext(UnderTabBar) ? TAB_BAR_HEIGHT + TAB_BAR_GAP : 0);
}
