import type { Shop } from '@food-rescue/core/contract/shops';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ShopMap from '@/components/map/ShopMap';
import Button from '@/components/shared/Button';
import Card from '@/components/shared/Card';
import FactRow from '@/components/shared/FactRow';
import Text from '@/components/shared/Text';
import { openDirections } from '@/lib/device/directions';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export default function ShopWhereAndWhen({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const weekdays = t('common.format.weekdays').split(' ');
  const hoursOn = (day: number): string =>
    shop.hours
      .filter((opening) => opening.day === day)
      .map(({ open, close }) => `${open}–${close}`)
      .join(', ') || t('reviews.closed');
  return (
    <Card className="gap-3" title={t('reviews.findIt')}>
      <ShopMap lat={shop.lat} lng={shop.lng} name={shop.name} />
      <Text selectable>{shop.address}</Text>
      <Text selectable>{shop.phone}</Text>
      <Button
        variant="secondary"
        size="small"
        icon="directions"
        label={t('common.directions')}
        onPress={() => void openDirections(shop)}
      />
      {shop.hours.length === 0 ? (
        <Text variant="caption">{t('reviews.noHours')}</Text>
      ) : (
        MONDAY_FIRST.map((day) => (
          <FactRow key={day} label={weekdays[day] ?? ''} value={hoursOn(day)} />
        ))
      )}
    </Card>
  );
}
