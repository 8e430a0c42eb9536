import { metresBetween } from '@food-rescue/core/rules/distance';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readPosition } from '@/lib/device/position';
import { useWhereabouts } from '@/stores/filters';

/** Less than this is the drift of a phone that stands still, and would only reload the list. */
const MOVED_M = 80;

export async function refreshPosition(): Promise<void> {
  const { area, position } = useWhereabouts.getState();
  if (area || !position) return;
  const found = await readPosition({ ask: false });
  if (typeof found !== 'string' && metresBetween(position, found) > MOVED_M) {
    useWhereabouts.setState({ position: found });
  }
}

/** Follows the user from one use of the app to the next, unless they chose an area by name. */
export function useFreshPosition(): void {
  useEffect(() => {
    void refreshPosition();
    return focusManager.subscribe((focused) => focused && void refreshPosition());
  }, []);
}
