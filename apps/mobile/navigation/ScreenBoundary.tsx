import { t } from 'i18next';
import { Component, Suspense, type ReactNode } from 'react';
import EmptyState from '@/components/shared/EmptyState';
import Loading from '@/components/shared/Loading';
import Screen from '@/components/shared/Screen';
import { restartApp } from '@/lib/device/restart';

/** Keeps a screen that is loading, or that failed, from taking the rest of the app with it. */
export default class ScreenBoundary extends Component<
  { children: ReactNode },
  { failed: boolean }
> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed)
      return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
    return (
      <Screen title={t('common.appName')}>
        <EmptyState
          icon="error-outline"
          tone="danger"
          title={t('common.crashTitle')}
          hint={t('common.crashHint')}
          action={{ label: t('common.retry'), onPress: restartApp }}
        />
      </Screen>
    );
  }
}
