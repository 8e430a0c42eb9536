import type { ReactElement } from 'react';
import { View } from 'react-native';
import Chip from '@/components/shared/Chip';
import Text from '@/components/shared/Text';

interface Props<Option extends string> {
  label: string;
  options: readonly Option[];
  value: Option | null;
  nameOf: (option: Option) => string;
  onChange: (option: Option) => void;
}

export default function ChipChoice<Option extends string>({
  label,
  options,
  value,
  nameOf,
  onChange,
}: Props<Option>): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={nameOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}
