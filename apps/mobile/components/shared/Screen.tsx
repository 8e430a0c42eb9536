import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/theme/tokens';
import ActionBar from './ActionBar';
import Header from './Header';
import { useBottomClearance } from './use-bottom-clearance';
import { usePullToRefresh } from './use-pull-to-refresh';

interface Props {
  /** Leave out, and give `header`, to draw your own. */
  title?: string;
  headerRight?: ReactNode;
  header?: ReactNode;
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
  /** False gives a bare frame for a list or a map: no scrolling and no padding. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export default function Screen({
  title,
  headerRight,
  header,
  footer,
  scroll = true,
  onRefresh,
  scrollRef,
  children,
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const refresh = usePullToRefresh(onRefresh);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, paddingTop: top, backgroundColor: colors.page }}
    >
      {title === undefined ? header : <Header title={title} right={headerRight} />}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            flexGrow: 1,
            gap: 16,
            paddingHorizontal: 16,
            paddingTop: 8,
            paddingBottom: footer ? 16 : clearance,
          }}
          refreshControl={onRefresh && <RefreshControl tintColor={colors.leaf} {...refresh} />}
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </KeyboardAvoidingView>
  );
}
