import type { Opening } from '@food-rescue/core/contract/shops';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '@/components/shared/Chip';
import Text from '@/components/shared/Text';
import ClockField from './ClockField';

const USUAL_HOURS = { open: '09:00', close: '20:00' };

interface Props {
  hours: Opening[];
  onChange: (hours: Opening[]) => void;
}

export default function HoursField({ hours, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const weekdays = t('common.format.weekdays').split(' ');
  const isOpenOn = (day: number): boolean => hours.some((opening) => opening.day === day);

  function toggle(day: number): void {
    const next = isOpenOn(day)
      ? hours.filter((opening) => opening.day !== day)
      : [...hours, { ...(hours.at(-1) ?? USUAL_HOURS), day }];
    onChange(next.sort((first, second) => first.day - second.day));
  }

  return (
    <View className="gap-3">
      <Text variant="caption">{t('shops.form.hoursHint')}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {weekdays.map((name, day) => (
          <Chip key={name} label={name} selected={isOpenOn(day)} onPress={() => toggle(day)} />
        ))}
      </View>
      {hours.map((opening, index) => (
        <View key={`${opening.day} ${index}`} className="flex-row gap-3">
          {(['open', 'close'] as const).map((edge) => (
            <ClockField
              key={edge}
              mode="time"
              label={t(`shops.form.${edge}s`, { day: weekdays[opening.day] })}
              value={opening[edge]}
              onChange={(time) =>
                onChange(hours.map((each) => (each === opening ? { ...each, [edge]: time } : each)))
              }
            />
          ))}
        </View>
      ))}
    </View>
  );
}
