import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Row, { type RowProps } from './Row';

interface Props extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** The whole row is the switch, which gives a thumb more than the track to aim at. */
export default function SwitchRow({
  value,
  onChange,
  disabled = false,
  accessibilityLabel,
  ...row
}: Props): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel ?? row.label}
      accessibilityHint={row.hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`active:opacity-70 ${disabled ? 'opacity-50' : ''}`}
    >
      <Row {...row}>
        <View
          className={`w-12 rounded-full p-0.5 ${value ? 'items-end bg-leaf' : 'items-start bg-outline'}`}
        >
          <View className="h-6 w-6 rounded-full bg-white" />
        </View>
      </Row>
    </Pressable>
  );
}
