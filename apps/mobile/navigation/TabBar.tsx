import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon, { type IconName } from '@/components/shared/Icon';
import Text from '@/components/shared/Text';
import { TAB_BAR_GAP, TAB_BAR_HEIGHT } from '@/components/shared/use-bottom-clearance';
import { shadows } from '@/theme/tokens';
import type { TabParams } from './routes';

const ICONS: Record<keyof TabParams, IconName> = {
  Home: 'home-filled',
  Search: 'search',
  Rescues: 'confirmation-number',
  Favourites: 'favorite',
  Profile: 'person',
  Shop: 'storefront',
};

export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {/* Keeps scraps of the list from showing in the gap under the bar. */}
      <View
        className="absolute bottom-0 left-0 right-0 bg-page"
        style={{ height: insets.bottom + TAB_BAR_GAP + TAB_BAR_HEIGHT / 2 }}
      />
      <View
        role="tablist"
        className="absolute left-2 right-2 flex-row rounded-card bg-card px-1"
        style={{
          bottom: insets.bottom + TAB_BAR_GAP,
          height: TAB_BAR_HEIGHT,
          boxShadow: shadows.floating,
        }}
      >
        {state.routes.map(({ key, name }, index) => {
          const tab = name as keyof TabParams;
          const selected = index === state.index;
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          };
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={open}
              className="min-w-11 flex-auto items-center justify-center gap-0.5 active:opacity-60"
            >
              <View
                className={`h-7 w-11 items-center justify-center rounded-full ${selected ? 'bg-leaf' : 'bg-transparent'}`}
              >
                <Icon name={ICONS[tab]} color={selected ? 'white' : 'muted'} />
              </View>
              <Text
                variant="tag"
                color={selected ? 'leaf' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                className="text-[11px] tracking-tight"
              >
                {t(`common.tabs.${tab}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}
