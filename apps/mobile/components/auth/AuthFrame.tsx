import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BrandMark from '@/components/shared/BrandMark';
import Chip from '@/components/shared/Chip';
import Text from '@/components/shared/Text';
import { chooseLanguage, useLanguage } from '@/stores/language';
import { colors, shadows } from '@/theme/tokens';

const BACKDROP = [colors['leaf-tint'], colors['crust-wash'], colors.white] as const;

/** The brand above a white sheet, with a way out for someone who cannot read this language. */
export default function AuthFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isJapanese = useLanguage((state) => state.language === 'ja');
  return (
    <LinearGradient colors={BACKDROP} style={{ flex: 1, paddingTop: insets.top }}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={{ flex: 1 }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerClassName="grow"
        >
          <View className="grow justify-between gap-3 px-5 pb-5 pt-4">
            <View className="flex-row items-center gap-2.5">
              <BrandMark size={40} />
              <Text variant="heading" color="leaf-deep" className="flex-1 font-extrabold">
                {t('common.appName')}
              </Text>
              <Chip
                icon="language"
                label={isJapanese ? 'English' : '日本語'}
                onPress={() => void chooseLanguage(isJapanese ? 'en' : 'ja')}
              />
            </View>
            <View className="gap-1">
              <Text variant="display" role="heading">
                {t('rescuing.auth.headline')}
              </Text>
              <Text>{t('rescuing.auth.pitch')}</Text>
            </View>
          </View>
          <View
            className="gap-3 rounded-t-sheet bg-card px-5 pt-5"
            style={{ boxShadow: shadows.bar, paddingBottom: insets.bottom + 16 }}
          >
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}
