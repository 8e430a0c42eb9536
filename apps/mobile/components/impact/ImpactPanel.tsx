import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { useMyImpact } from '@/lib/queries/impact';
import Card from '@/components/shared/Card';
import Text from '@/components/shared/Text';
import SavingsFigures from '@/components/impact/SavingsFigures';

export default function ImpactPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useMyImpact();
  return (
    <Card
      title={t('impact.title')}
      className="gap-3"
      onPress={() => navigation.navigate('MyImpact')}
    >
      {data?.rescues ? <SavingsFigures savings={data} /> : <Text>{t('impact.invitation')}</Text>}
    </Card>
  );
}
