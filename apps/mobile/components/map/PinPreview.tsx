import type { ShopPin } from '@food-rescue/core/contract/nearby';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Button from '@/components/shared/Button';
import IconButton from '@/components/shared/IconButton';
import Photo from '@/components/shared/Photo';
import Text from '@/components/shared/Text';
import { serverNow } from '@/lib/clock';
import { formatDistance, formatWindow, formatYen } from '@/lib/i18n/format';
import { shadows } from '@/theme/tokens';

interface Props {
  pin: ShopPin;
  /** Its place among the shops that share a spot. */
  at: number;
  outOf: number;
  onNext: () => void;
  onClose: () => void;
}

/** A tapped shop and its cheapest food. */
export default function PinPreview({ pin, at, outOf, onNext, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cheapest: listing, listingCount } = pin;
  return (
    <View
      testID="pin-preview"
      aria-live="polite"
      className="gap-2 rounded-card bg-card p-3"
      style={{ boxShadow: shadows.floating }}
    >
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
        className="flex-row gap-3 pr-8 active:opacity-70"
      >
        <Photo
          small
          url={listing.photoUrl}
          category={listing.category}
          className="h-[72px] w-[72px] rounded-tile"
        />
        <View className="flex-1">
          <View className="flex-row gap-1.5">
            <Text variant="caption" numberOfLines={1} className="shrink">
              {listing.shop.name}
            </Text>
            <Text variant="caption">{formatDistance(listing.distanceM)}</Text>
          </View>
          <Text variant="heading" numberOfLines={1}>
            {listing.name}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="section" color="crust">
              {formatYen(listing.rescuePriceYen)}
            </Text>
            <Text variant="tag" color="berry">
              {formatWindow(listing, serverNow())}
            </Text>
          </View>
        </View>
      </Pressable>
      <View className="absolute right-0 top-0">
        <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="small"
          className="flex-1"
          label={
            listingCount > 1
              ? t('geo.map.allListings', { count: listingCount })
              : t('geo.map.seeShop')
          }
          onPress={() => navigation.navigate('ShopDetail', { shopId: listing.shopId })}
        />
        {outOf > 1 && (
          <Button
            variant="outline"
            size="small"
            className="flex-1"
            label={t('geo.map.nextShop', { at: at + 1, outOf })}
            onPress={onNext}
          />
        )}
      </View>
    </View>
  );
}
