import type { ShopPin } from '@food-rescue/core/contract/nearby';
import { metresBetween, type Point } from '@food-rescue/core/rules/distance';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ListingRow from '@/components/listing/ListingRow';
import Button from '@/components/shared/Button';
import Card from '@/components/shared/Card';
import ErrorNotice from '@/components/shared/ErrorNotice';
import IconButton from '@/components/shared/IconButton';
import Notice from '@/components/shared/Notice';
import Spinner from '@/components/shared/Spinner';
import { useListing } from '@/lib/queries/listings';

interface Props {
  pin: ShopPin;
  origin: Point;
  /** Its place among the shops that share a spot. */
  at: number;
  outOf: number;
  onNext: () => void;
  onClose: () => void;
}

/** A tapped shop and its cheapest food. */
export default function PinPreview({
  pin,
  origin,
  at,
  outOf,
  onNext,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: listing, error, fetchStatus, refetch } = useListing(pin.listingId);

  function food(): ReactElement {
    if (listing)
      return (
        <ListingRow showShop listing={{ ...listing, distanceM: metresBetween(origin, pin) }} />
      );
    if (fetchStatus === 'paused')
      return <Notice icon="cloud-off" message={t('common.offlineHint')} />;
    if (error) return <ErrorNotice error={error} onRetry={() => void refetch()} />;
    return (
      <Card className="h-28 items-center justify-center">
        <Spinner />
      </Card>
    );
  }

  return (
    <View
      testID="pin-preview"
      aria-live="polite"
      className="gap-2"
      style={{ pointerEvents: 'box-none' }}
    >
      <View className="flex-row gap-2" style={{ pointerEvents: 'box-none' }}>
        <Button
          variant="outline"
          size="small"
          className="shrink"
          label={
            pin.listingCount > 1
              ? t('geo.map.allListings', { count: pin.listingCount })
              : t('geo.map.seeShop')
          }
          onPress={() => navigation.navigate('ShopDetail', { shopId: pin.shopId })}
        />
        {outOf > 1 && (
          <Button
            variant="outline"
            size="small"
            className="shrink"
            label={t('geo.map.nextShop', { at: at + 1, outOf })}
            onPress={onNext}
          />
        )}
        <View className="ml-auto">
          <IconButton variant="raised" icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
      {food()}
    </View>
  );
}
