import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from './IconButton';
import Text from './Text';

interface Props {
  /** What is counted, such as "Quantity". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export default function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  disabled = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row items-center self-start rounded-full bg-field"
    >
      <IconButton
        icon="remove"
        color="leaf"
        label={t('common.decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => onChange(Math.min(max, value - 1))}
      />
      <Text variant="heading" aria-live="polite" className="min-w-6 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        color="leaf"
        label={t('common.increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
