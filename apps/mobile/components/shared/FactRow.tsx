import type { ReactElement } from 'react';
import { View } from 'react-native';
import Text from './Text';

interface Props {
  label: string;
  value: string;
}

/** One line of a receipt or a table of facts. */
export default function FactRow({ label, value }: Props): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <Text color="muted" className="w-[32%]">
        {label}
      </Text>
      <Text color="ink" className="flex-1">
        {value}
      </Text>
    </View>
  );
}
