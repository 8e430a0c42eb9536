import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { Suspense, lazy, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppFrame from '@/components/shared/AppFrame';
import ConfirmHost from '@/components/shared/ConfirmHost';
import ToastHost from '@/components/shared/ToastHost';
import { useStartUp } from '@/lib/start-up';
import { linking } from '@/navigation/linking';
import { navigationRef } from '@/navigation/root-ref';
import RootStack from '@/navigation/RootStack';
import { colors } from '@/theme/tokens';

// If a browser cannot fetch these, the screens still work, without live updates until a reload.
const SignedInEffects = lazy<ComponentType<{ token: string }>>(() =>
  import('./signed-in-effects').catch(() => ({ default: () => null })),
);

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.leaf },
};

export default function Root(): ReactElement | null {
  const { t } = useTranslation();
  const account = useStartUp();
  const [navigable, setNavigable] = useState(false);
  if (!account) return null;
  const { client, session } = account;
  return (
    <SafeAreaProvider>
      <AppFrame>
        <QueryClientProvider client={client}>
          <NavigationContainer
            ref={navigationRef}
            theme={THEME}
            linking={linking}
            documentTitle={{ formatter: () => t('common.appName') }}
            onReady={() => setNavigable(true)}
          >
            <RootStack userId={session?.userId} />
            <Suspense>
              {session && navigable && (
                <SignedInEffects key={session.userId} token={session.token} />
              )}
            </Suspense>
          </NavigationContainer>
          <ConfirmHost />
          <ToastHost />
        </QueryClientProvider>
      </AppFrame>
    </SafeAreaProvider>
  );
}
