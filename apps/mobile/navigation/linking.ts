import type { LinkingOptions } from '@react-navigation/native';
import { apiAddress } from '@/lib/api/address';
import type { ScreenEntry } from './area';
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
