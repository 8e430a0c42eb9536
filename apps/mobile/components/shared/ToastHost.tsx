import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback } from '@/stores/feedback';
import { shadows } from '@/theme/tokens';
import Icon from './Icon';
import Text from './Text';

const SHOWN_MS = 5000;

function dismiss(): void {
  useFeedback.setState({ toast: null });
}

export default function ToastHost(): ReactElement | null {
  const toast = useFeedback((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const failed = toast.tone === 'error';
  return (
    <View role="alert" className="absolute left-4 right-4" style={{ top: top + 56 }}>
      <Pressable
        role="button"
        onPress={() => {
          dismiss();
          toast.onPress?.();
        }}
        className={`min-h-14 flex-row items-center gap-3 rounded-control px-4 py-3 active:opacity-90 ${failed ? 'bg-danger' : 'bg-leaf-night'}`}
        style={{ boxShadow: shadows.floating }}
      >
        <Icon
          name={failed ? 'error-outline' : 'check-circle'}
          color={failed ? 'white' : 'leaf-light'}
        />
        <Text variant="label" color="white" className="flex-1">
          {toast.message}
        </Text>
        {toast.onPress && <Icon name="chevron-right" color="white" />}
      </Pressable>
    </View>
  );
}
