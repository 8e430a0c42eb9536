import type { Reservation } from '@food-rescue/core/contract/reservations';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CancelTerms from '@/components/listing/CancelTerms';
import Button from '@/components/shared/Button';
import Card from '@/components/shared/Card';
import FactRow from '@/components/shared/FactRow';
import Photo from '@/components/shared/Photo';
import Text from '@/components/shared/Text';
import { formatPickup, formatYen } from '@/lib/i18n/format';

/** All that Japan's mail-order law asks a buyer to be shown before the order is placed. */
export default function FinalConfirmation({
  reservation,
  now,
}: {
  reservation: Reservation;
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { item, shop, quantity } = reservation;
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Photo
          small
          url={item.photoUrl}
          category={item.category}
          className="h-14 w-14 rounded-tile"
        />
        <View className="flex-1">
          <Text variant="heading">{item.name}</Text>
          <Text>
            {t('rescuing.payment.units', { price: formatYen(item.rescuePriceYen), quantity })}
          </Text>
        </View>
      </View>
      <View
        accessible
        className="flex-row flex-wrap items-center justify-between border-y border-line py-2"
      >
        <Text variant="label">{t('rescuing.payment.total')}</Text>
        <Text variant="title" color="crust">
          {formatYen(reservation.amountYen)}
        </Text>
      </View>
      <FactRow
        label={t('rescuing.payment.pickup')}
        value={t('rescuing.listing.inJapanTime', { window: formatPickup(reservation, now) })}
      />
      <FactRow label={t('rescuing.payment.seller')} value={`${shop.name}\n${shop.address}`} />
      <FactRow
        label={t('common.allergens')}
        value={item.allergens || t('common.allergensNotStated')}
      />
      <FactRow label={t('rescuing.payment.charge')} value={t('rescuing.payment.chargeTerms')} />
      <FactRow label={t('rescuing.payment.cancelling')} value={t('rescuing.payment.cancelTerms')} />
      <CancelTerms pickupAt={reservation.pickupAt} now={now} />
      <Button
        variant="quiet"
        size="small"
        className="-mb-2"
        label={t('rescuing.payment.sellerDetails')}
        onPress={() => navigation.navigate('Seller', { shopId: shop.id })}
      />
    </Card>
  );
}
