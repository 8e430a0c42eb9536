import type { Listing } from '@food-rescue/core/contract/listings';
import type { Instant } from '@food-rescue/core/rules/japan-time';
import { MOST_UNITS_LISTED, isOnSale, listingStatusAt } from '@food-rescue/core/rules/listings';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Price from '@/components/listing/Price';
import Button from '@/components/shared/Button';
import Card from '@/components/shared/Card';
import ErrorNotice from '@/components/shared/ErrorNotice';
import Photo from '@/components/shared/Photo';
import Pill from '@/components/shared/Pill';
import Stepper from '@/components/shared/Stepper';
import Text from '@/components/shared/Text';
import { formatWindow } from '@/lib/i18n/format';
import { useAdjustStock } from '@/lib/queries/shop-editing';

export default function OwnListing({
  listing,
  now,
}: {
  listing: Listing;
  now: Instant;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, shopId, name, quantityLeft, quantityTotal } = listing;
  const adjusting = useAdjustStock(id);
  const status = listingStatusAt(listing, now);
  const action = status === 'draft' || isOnSale(status) ? 'edit' : 'relist';
  const target = action === 'edit' ? { listingId: id } : { copyOf: id };
  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        <Photo
          url={listing.photoUrl}
          category={listing.category}
          small
          className="h-16 w-16 rounded-control"
        />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption">{formatWindow(listing, now)}</Text>
          <Price listing={listing} variant="heading" />
        </View>
        <Pill label={t(`shops.status.${status}`)} tone={status === 'open' ? 'leaf' : 'neutral'} />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        {isOnSale(status) && (
          <>
            <Text variant="label">{t('shops.list.left')}</Text>
            <Stepper
              label={t('shops.list.leftOf', { name })}
              value={quantityLeft}
              min={quantityLeft === quantityTotal ? 1 : 0}
              max={MOST_UNITS_LISTED}
              onChange={(left) => adjusting.mutate(left - quantityLeft)}
            />
          </>
        )}
        <Button
          variant="secondary"
          size="small"
          className="ml-auto"
          label={t(`shops.list.${action}`)}
          accessibilityLabel={t(`shops.list.${action}Of`, { name })}
          onPress={() => navigation.navigate('ListingEditor', { shopId, ...target })}
        />
      </View>
      <ErrorNotice error={adjusting.error} />
    </Card>
  );
}
