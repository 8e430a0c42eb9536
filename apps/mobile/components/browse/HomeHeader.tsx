import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import BrandMark from '@/components/shared/BrandMark';
import Icon from '@/components/shared/Icon';
import Pill from '@/components/shared/Pill';
import Text from '@/components/shared/Text';
import { useServerConfig } from '@/lib/queries/me';
import { useWhereabouts } from '@/stores/filters';

export default function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const area = useWhereabouts((state) => state.area);
  const isDemo = useServerConfig().data?.mode === 'demo';
  const place = area
    ? t('rescuing.home.nearArea', { area: area.name })
    : t('rescuing.home.nearYou');
  return (
    <View className="flex-row items-center gap-3 px-4 pb-1 pt-3">
      <BrandMark size={40} />
      <Pressable
        role="button"
        aria-label={t('rescuing.home.changePlace', { place })}
        onPress={() => navigation.navigate('LocationPrompt')}
        className="min-h-11 flex-1 justify-center active:opacity-60"
      >
        <Text variant="tag" color="leaf">
          {t('common.appName')}
        </Text>
        <View className="flex-row items-center">
          <Text variant="section" numberOfLines={1} className="shrink">
            {place}
          </Text>
          <Icon name="expand-more" size={22} color="ink" />
        </View>
      </Pressable>
      {isDemo && (
        <View>
          <Pill label={t('rescuing.home.demo')} />
        </View>
      )}
    </View>
  );
}
