import type { ReactElement } from 'react';
import { View } from 'react-native';
import Text from '@/components/shared/Text';
import type { ClockInputProps } from './clock-input';
import ClockInput from './ClockInput';

export default function ClockField(props: ClockInputProps): ReactElement {
  return (
    <View className="flex-1 gap-1.5">
      <Text variant="label" aria-hidden>
        {props.label}
      </Text>
      <ClockInput {...props} />
    </View>
  );
}
