import { timeOnPickupDay } from '@food-rescue/core/rules/slots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '@/components/shared/Chip';

export interface SlotProps {
  slots: Date[];
  slot: Date | undefined;
  pickupDay: string;
  onChange: (slot: Date) => void;
}

export default function SlotChips({ slots, slot, pickupDay, onChange }: SlotProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('rescuing.listing.pickupTime')}
      className="-mx-0.5 flex-row flex-wrap"
    >
      {slots.map((each) => (
        <View key={each.getTime()} className="min-w-[25%] px-0.5">
          <Chip
            role="radio"
            label={timeOnPickupDay(each, pickupDay)}
            selected={each.getTime() === slot?.getTime()}
            onPress={() => onChange(each)}
          />
        </View>
      ))}
    </View>
  );
}
