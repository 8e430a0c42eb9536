import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from './IconButton';
import Text from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
}

export default function Sheet({
  visible,
  title,
  onClose,
  children,
  footer,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: insets.top + 24 }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <View
            className="w-full max-w-column shrink self-center rounded-t-sheet bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
              <Text variant="section" role="heading" aria-level={2} className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-5 pb-5 pt-2"
            >
              {children}
            </ScrollView>
            {footer ? <View className="gap-2 px-5 pb-4">{footer}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
