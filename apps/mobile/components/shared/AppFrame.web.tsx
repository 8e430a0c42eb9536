import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/stores/language';
import { shadows } from '@/theme/tokens';

/** In a wide window the app keeps to a phone's column. */
export default function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const language = useLanguage((state) => state.language);
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return (
    <View className="flex-1 items-center bg-leaf-wash">
      <View
        className="w-full max-w-column flex-1 overflow-hidden bg-page"
        style={{ boxShadow: shadows.floating }}
      >
        {children}
      </View>
    </View>
  );
}
