import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider, onlineManager } from '@tanstack/react-query';
import { cleanup, render } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { isValidElement } from 'react';
import ConfirmHost from '@/components/shared/ConfirmHost';
import ToastHost from '@/components/shared/ToastHost';
import { accountCache } from '@/lib/queries/cache';
import { navigationRef } from '@/navigation/root-ref';
import { screens } from '@/navigation/routes';
import { currentUserId, endSession, startSession } from '@/stores/session';

const Stack = createNativeStackNavigator();
const Elsewhere = () => null;

export async function signIn(userId: string = randomUUID()) {
  await startSession({ token: `token-of-${userId}`, userId });
  await accountCache().restored;
}

/**
 * Draws a screen (a component, given `params`) or an element for a signed-in user. Other routes
 * exist but are blank: read `navigationRef.getCurrentRoute()` to see where the app went.
 */
export async function renderScreen(subject, params?: object) {
  if (!currentUserId()) await signIn();
  const { client } = accountCache();
  client.setDefaultOptions({
    queries: { ...client.getDefaultOptions().queries, retry: false },
    mutations: { networkMode: 'always', gcTime: Infinity },
  });
  const Subject = isValidElement(subject) ? () => subject : subject;
  const view = render(
    <QueryClientProvider client={client}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Subject" component={Subject} initialParams={params} />
          {['Tabs', ...Object.keys(screens)].map((name) => (
            <Stack.Screen key={name} name={name} component={Elsewhere} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <ConfirmHost />
      <ToastHost />
    </QueryClientProvider>,
  );
  return { ...view, client };
}

afterEach(async () => {
  cleanup();
  accountCache().client.clear();
  await accountCache().save();
  await endSession();
  onlineManager.setOnline(true);
});
