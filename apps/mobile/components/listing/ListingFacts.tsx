import type { Listing } from '@food-rescue/core/contract/listings';
import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/lib/clock';
import { formatDistance, formatWindow } from '@/lib/i18n/format';
import IconFact from './IconFact';

export interface ListingProps {
  /** A listing from a nearby search carries its distance. */
  listing: Listing & { distanceM?: number };
}

/** When, how far and how many. */
export default function ListingFacts({ listing }: ListingProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const { quantityLeft, distanceM } = listing;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      <IconFact icon="schedule" color="berry" text={formatWindow(listing, now)} />
      {distanceM !== undefined && (
        <IconFact icon="directions-walk" text={formatDistance(distanceM)} />
      )}
      <IconFact
        icon="shopping-bag"
        color={quantityLeft <= 2 ? 'crust' : 'body'}
        text={
          quantityLeft > 0
            ? t('rescuing.listing.left', { quantityLeft })
            : t('rescuing.listing.soldOut')
        }
      />
    </View>
  );
}
