import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '@/components/shared/Sheet';
import type { AllSlotsProps } from './AllSlots';
import SlotChips from './SlotChips';

export default function AllSlots({ onChange, onClose, ...rest }: AllSlotsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('rescuing.listing.pickupTime')} onClose={onClose}>
      <SlotChips
        {...rest}
        onChange={(slot) => {
          onChange(slot);
          onClose();
        }}
      />
    </Sheet>
  );
}
