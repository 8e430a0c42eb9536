import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Loading from '@/components/shared/Loading';
import { UnderTabBar } from '@/components/shared/use-bottom-clearance';
import { useMe } from '@/lib/queries/me';
import { lazyScreens } from './lazy-screens';
import { tabs, type TabParams } from './routes';
import ScreenBoundary from './ScreenBoundary';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const TAB_SCREENS = lazyScreens(tabs);

function TabFrame({ children }: { children: ReactNode }): ReactElement {
  // A browser would otherwise let the keyboard reach the controls of a tab behind this one.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View className="flex-1" style={hidden ? { display: 'none' } : undefined}>
      <UnderTabBar value>
        <ScreenBoundary>{children}</ScreenBoundary>
      </UnderTabBar>
    </View>
  );
}

export default function Tabs(): ReactElement {
  const me = useMe();
  // A link to the Shop tab can be followed only once we know that the tab exists.
  if (me.isLoading && me.failureCount === 0 && !me.isFetched) return <Loading />;
  const isStaff = Boolean(me.data?.memberships.length);
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabFrame>{children}</TabFrame>}
    >
      {TAB_SCREENS.filter(({ name }) => isStaff || name !== 'Shop').map((tab) => (
        <Tab.Screen key={tab.name} {...tab} />
      ))}
    </Tab.Navigator>
  );
}
