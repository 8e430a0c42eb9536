import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RescueList, { type Scope } from '@/components/rescues/RescueList';
import ListEnd from '@/components/shared/ListEnd';
import Screen from '@/components/shared/Screen';
import Segmented from '@/components/shared/Segmented';
import { useUpcomingReservations } from '@/lib/queries/reservations';
import { useRescueHistory } from '@/lib/queries/reserving';

const SCOPES = ['upcoming', 'history'] as const;

function Upcoming(): ReactElement {
  return <RescueList scope="upcoming" query={useUpcomingReservations()} />;
}

function History(): ReactElement {
  const history = useRescueHistory();
  return (
    <RescueList
      scope="history"
      query={history}
      onEndReached={history.loadMore}
      footer={<ListEnd query={history} />}
    />
  );
}

export default function RescuesScreen(): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<Scope>('upcoming');
  return (
    <Screen title={t('rescuing.rescues.title')} scroll={false}>
      <View className="px-4 pb-1">
        <Segmented
          label={t('rescuing.rescues.title')}
          options={SCOPES.map((value) => ({ value, label: t(`rescuing.rescues.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      </View>
      {scope === 'upcoming' ? <Upcoming /> : <History />}
    </Screen>
  );
}
