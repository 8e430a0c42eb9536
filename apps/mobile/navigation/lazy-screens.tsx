import { createElement, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import Loading from '@/components/shared/Loading';
import type { ScreenEntry } from './area';

const loaded = new Map<ScreenEntry['load'], ComponentType>();

export async function loadScreen(load: ScreenEntry['load']): Promise<ComponentType> {
  const screen = (await load()).default as ComponentType;
  loaded.set(load, screen);
  return screen;
}

/** Not `React.lazy`: once Suspense shows its fallback, it holds it for 300 ms however fast the code came. */
export function lazyScreen(load: ScreenEntry['load']): ComponentType {
  return function LazyScreen(props: object): ReactElement {
    const [{ screen, failure }, setOutcome] = useState<{
      screen?: ComponentType;
      failure?: unknown;
    }>({ screen: loaded.get(load) });
    useEffect(() => {
      if (screen) return;
      loadScreen(load).then(
(ready) => setOutcome({ screen: ready }),
        (error: unknown) => setOutcome({ failure: error }),
      );
    }, [screen]);
    if (failure) throw failure;
    return screen ? createElement(screen, props) : <Loading />;
  };
}

export function lazyScreens<Name extends string>(
  entries: Record<Name, ScreenEntry>,
): { name: Name; component: ComponentType }[] {
  return (Object.keys(entries) as Name[]).map((name) => ({
    name,
    component: lazyScreen(entries[name].load),
  }));
}
