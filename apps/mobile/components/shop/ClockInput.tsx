import { fromJapanClock, japanDay, japanTime } from '@food-rescue/core/rules/japan-time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import Button from '@/components/shared/Button';
import { formatDate } from '@/lib/i18n/format';
import type { ClockInputProps } from './clock-input';

const ANY_DAY = '2020-01-01';

export default function ClockInput({
  label,
  mode,
  value,
  onChange,
}: ClockInputProps): ReactElement {
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: fromJapanClock(isDate ? value : `${ANY_DAY}T${value}`),
    timeZoneName: 'Asia/Tokyo',
    onValueChange: (_: unknown, picked: Date) =>
      onChange(isDate ? japanDay(picked) : japanTime(picked)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant="light"
        accessibilityLabel={label}
      />
    );
  }
  const shown = isDate ? formatDate(picker.value) : value;
  return (
    <Button
      variant="outline"
      label={shown}
      accessibilityLabel={`${label} ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    />
  );
}
