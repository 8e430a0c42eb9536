import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { DAILY_LOSS_GRAMS } from '@food-rescue/core/rules/impact';
import { useMyImpact } from '@/lib/queries/impact';
import Card from '@/components/shared/Card';
import Text from '@/components/shared/Text';
import Screen from '@/components/shared/Screen';
import QueryView from '@/components/shared/QueryView';
import EmptyState from '@/components/shared/EmptyState';
import LinkRow from '@/components/shared/LinkRow';
import OutdatedNotice from '@/components/shared/OutdatedNotice';
import SavingsFigures from '@/components/impact/SavingsFigures';

export default function MyImpactScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMyImpact();
  return (
    <Screen title={t('impact.title')} onRefresh={query.refetch}>
      <OutdatedNotice query={query} />
      <QueryView query={query}>
        {(totals) =>
          totals.rescues === 0 ? (
            <EmptyState
              icon="eco"
              title={t('impact.empty')}
              hint={t('impact.invitation')}
              action={{
                label: t('impact.find'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
              }}
            />
          ) : (
            <Card title={t('impact.rescues')} className="gap-3">
              <Text variant="display" color="leaf">
                {totals.rescues}
              </Text>
              <SavingsFigures savings={totals} />
              <Text>
                {t('impact.days', { days: (totals.grams / DAILY_LOSS_GRAMS).toFixed(1) })}
              </Text>
            </Card>
          )
        }
      </QueryView>
      <LinkRow
        icon="info-outline"
        label={t('impact.how')}
        onPress={() => navigation.navigate('HowWeCount')}
      />
    </Screen>
  );
}
