import type { Badge } from '@food-rescue/core/rules/ratings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '@/components/shared/Text';
import Emblem from './Emblem';

export default function BadgeName({ badge }: { badge: Badge }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <Emblem badge={badge} size={16} />
      <Text variant="tag">{t(`reviews.badge.${badge}`)}</Text>
    </View>
  );
}
