import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '@/components/shared/Text';
import type { Savings } from '@food-rescue/core/rules/impact';
import { formatNumber, formatYen } from '@/lib/i18n/format';

export default function SavingsFigures({ savings }: { savings: Savings }): ReactElement {
  const { t } = useTranslation();
  const mass = (grams: number): string =>
    grams < 1000 ? `${grams} g` : `${formatNumber(Math.round(grams / 100) / 10)} kg`;
  const figures = [
    [t('impact.food'), mass(savings.grams)],
    [t('impact.co2'), mass(savings.co2eGrams)],
    [t('impact.yen'), formatYen(savings.savedYen)],
  ];
  return (
    <View className="flex-row gap-2 rounded-control bg-leaf-wash p-3">
      {figures.map(([label, value]) => (
        <View key={label} accessible className="flex-1 items-center">
          <Text variant="heading" color="leaf-deep">
            {value}
          </Text>
          <Text variant="caption" color="body" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
