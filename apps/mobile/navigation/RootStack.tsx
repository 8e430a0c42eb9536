import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { lazyScreen, lazyScreens } from './lazy-screens';
import { screens, type RootParams } from './routes';
import ScreenBoundary from './ScreenBoundary';
import SessionGate from './SessionGate';

const Stack = createNativeStackNavigator<RootParams>();
const Tabs = lazyScreen(() => import('./Tabs'));
const SCREENS = lazyScreens(screens);

/** Screens are rebuilt for each account, since a mounted query stays with the cache it started on. */
export default function RootStack({ userId }: { userId: string | undefined }): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route: { name }, children }) => (
        <ScreenBoundary key={userId}>
          {name !== 'Tabs' && screens[name].signedOut ? (
            children
          ) : (
            <SessionGate signedIn={userId !== undefined}>{children}</SessionGate>
          )}
        </ScreenBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      {SCREENS.map((screen) => (
        <Stack.Screen key={screen.name} {...screen} />
      ))}
    </Stack.Navigator>
  );
}
