import { RADII_KM } from '@food-rescue/core/rules/distance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/shared/Button';
import EmptyState from '@/components/shared/EmptyState';
import { clearFilters, useFilters, useWhereabouts } from '@/stores/filters';
import ShibuyaOffer from './ShibuyaOffer';

export default function NothingNearby(): ReactElement {
  const { t } = useTranslation();
  const radius = useWhereabouts((state) => state.radius);
  const filtered = useFilters((state) => Object.values(state).some(Boolean));
  const wider = RADII_KM.find((km) => km > radius);
  return (
    <EmptyState
      icon="ramen-dining"
      title={t('rescuing.home.empty')}
      action={
        wider && {
          label: t('rescuing.home.widen', { km: wider }),
          onPress: () => useWhereabouts.setState({ radius: wider }),
        }
      }
    >
      {filtered && (
        <Button
          variant="outline"
          size="small"
          label={t('rescuing.filters.clear')}
          onPress={clearFilters}
        />
      )}
      <ShibuyaOffer />
    </EmptyState>
  );
}
