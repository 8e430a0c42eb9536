import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '@/theme/tokens';
import Text from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-field px-1">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className="flex-1 py-1 active:opacity-70"
          >
            <View
              className={`min-h-10 grow items-center justify-center rounded-tile px-2 ${chosen ? 'bg-card' : 'bg-transparent'}`}
              style={chosen ? { boxShadow: shadows.card } : undefined}
            >
              <Text variant="label" color={chosen ? 'leaf' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
