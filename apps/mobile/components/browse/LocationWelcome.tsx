import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_LOOKS } from '@/components/shared/categories';
import Icon from '@/components/shared/Icon';
import IconTile from '@/components/shared/IconTile';
import Screen from '@/components/shared/Screen';
import Text from '@/components/shared/Text';
import LocationChoice from './LocationChoice';

/** What Home shows until it knows where to look. It explains before the system asks. */
export default function LocationWelcome(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="grow items-center justify-center gap-2 pt-2">
        <View className="mb-2 h-40 w-40 items-center justify-center rounded-full bg-leaf-wash">
          <View className="h-24 w-24 items-center justify-center rounded-full bg-leaf-tint">
            <Icon name="place" size={48} color="leaf" />
          </View>
          <View className="absolute -left-3 top-5 -rotate-6">
            <IconTile {...CATEGORY_LOOKS.bread} size={48} />
          </View>
          <View className="absolute -right-3 top-9 rotate-6">
            <IconTile {...CATEGORY_LOOKS.sweets} size={44} />
          </View>
          <View className="absolute -bottom-1 right-5">
            <IconTile {...CATEGORY_LOOKS.meal} size={40} />
          </View>
        </View>
        <Text variant="title" role="heading" className="text-center">
          {t('rescuing.location.title')}
        </Text>
        <Text className="text-center">{t('rescuing.location.why')}</Text>
      </View>
      <LocationChoice />
    </Screen>
  );
}
