import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '@/components/shared/Card';
import Text from '@/components/shared/Text';
import Screen from '@/components/shared/Screen';
import { CO2_PER_FOOD, ESTIMATED_GRAMS } from '@food-rescue/core/rules/impact';

export default function HowWeCountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('impact.how')}>
      <Card title={t('impact.food')}>
        <Text>{t('impact.howFood', ESTIMATED_GRAMS)}</Text>
      </Card>
      <Card title={t('impact.co2')}>
        <Text>{t('impact.howCo2', { factor: CO2_PER_FOOD })}</Text>
      </Card>
    </Screen>
  );
}
