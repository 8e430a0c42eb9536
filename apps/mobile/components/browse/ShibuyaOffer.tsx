import { metresBetween } from '@food-rescue/core/rules/distance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/shared/Button';
import { useServerConfig } from '@/lib/queries/me';
import { chooseArea, useOrigin } from '@/stores/filters';

const SHIBUYA = { lat: 35.658, lng: 139.7016 };

/** A demo's shops are in a few places only, so it offers the busiest to anyone elsewhere. */
export default function ShibuyaOffer({ onPicked }: { onPicked?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const isDemo = useServerConfig().data?.mode === 'demo';
  const origin = useOrigin();
  if (!isDemo || (origin && metresBetween(origin, SHIBUYA) < 3000)) return null;
  return (
    <Button
      variant="secondary"
      size="small"
      icon="train"
      label={t('rescuing.location.tryShibuya')}
      onPress={() => {
        chooseArea({ ...SHIBUYA, name: t('rescuing.location.shibuya') });
        onPicked?.();
      }}
    />
  );
}
