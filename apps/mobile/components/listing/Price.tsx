import type { Listing } from '@food-rescue/core/contract/listings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '@/components/shared/Text';
import { formatYen } from '@/lib/i18n/format';

interface Props {
  listing: Pick<Listing, 'rescuePriceYen' | 'originalPriceYen'>;
  variant?: 'heading' | 'section' | 'display';
}

/** The rescue price, with the usual price struck through beside it. */
export default function Price({ listing, variant = 'section' }: Props): ReactElement {
  const { t } = useTranslation();
  const usual = formatYen(listing.originalPriceYen);
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant={variant} color="crust" className="font-extrabold">
        {formatYen(listing.rescuePriceYen)}
      </Text>
      <Text
        variant="caption"
        className="line-through"
        aria-label={t('rescuing.listing.usually', { price: usual })}
      >
        {usual}
      </Text>
    </View>
  );
}
