import { lazy, type ComponentType } from 'react';
import type { ScreenEntry } from './area';

export function lazyScreens<Name extends string>(
  entries: Record<Name, ScreenEntry>,
): { name: Name; component: ComponentType }[] {
  return (Object.keys(entries) as Name[]).map((name) => ({
    name,
    component: lazy(entries[name].load as () => Promise<{ default: ComponentType }>),
  }));
}
