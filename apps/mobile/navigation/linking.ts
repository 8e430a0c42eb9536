import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { apiAddress } from '@/lib/api/address';
import type { ScreenEntry } from './area';
import { loadScreen } from './lazy-screens';
import { screens, tabs, type RootParams } from './routes';

function paths(entries: Record<string, ScreenEntry>): Record<string, string> {
  return Object.fromEntries(Object.entries(entries).map(([name, { path }]) => [name, path]));
}

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['foodrescue://', apiAddress()],
  config: {
    // Going back from a linked screen leads Home.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: paths(tabs) }, ...paths(screens) },
  },
};

/** On web, fetches the screen that the address names, so that it is in the very first render. */
export async function loadLinkedScreen(): Promise<void> {
  const name = getStateFromPath(globalThis.location?.pathname ?? '', linking.config)?.routes.at(-1)?.name;
  const entry = (screens as Record<string, ScreenEntry>)[name ?? ''];
  if (entry) await loadScreen(entry.load);
}
