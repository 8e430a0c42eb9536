import { japanTime } from '@food-rescue/core/rules/japan-time';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Button from '@/components/shared/Button';
import Sheet from '@/components/shared/Sheet';
import { toast } from '@/stores/feedback';
import type { SlotProps } from './SlotChips';

export interface AllSlotsProps extends SlotProps {
  onClose: () => void;
}

/** The system's time picker, on Japan's clock and in quarter hours. */
export default function AllSlots({
  slots,
  slot,
  onChange,
  onClose,
}: AllSlotsProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  const [first] = slots;
  if (!first) return null;
  const isDialog = Platform.OS === 'android';

  function take(picked: Date): void {
    // Matched by the clock's reading, since 0:00 is the slot that ends the day.
    const match = slots.find((each) => japanTime(each) === japanTime(picked));
    if (isDialog) onClose();
    if (match) onChange(match);
    // Android's dialog cannot be limited to the window.
    else if (isDialog) toast(t('rescuing.listing.outsideWindow'), { tone: 'error' });
  }

  const picker = (
    <DateTimePicker
      testID="slot-picker"
      mode="time"
      display="spinner"
      is24Hour
      minuteInterval={15}
      timeZoneName="Asia/Tokyo"
      locale={i18n.language === 'ja' ? 'ja-JP' : 'en-GB'}
      value={slot ?? first}
      minimumDate={first}
      maximumDate={slots.at(-1)}
      onValueChange={(_event, picked) => take(picked)}
      onDismiss={onClose}
    />
  );
  if (isDialog) return picker;
  return (
    <Sheet
      visible
      title={t('rescuing.listing.pickupTime')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {picker}
    </Sheet>
  );
}
