import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Text from './Text';

export interface RowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
}

/** An icon tile, a label with a hint below it, and whatever stands at the end. */
export default function Row({
  label,
  hint,
  icon,
  tone,
  children,
}: RowProps & { children?: ReactNode }): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 py-2">
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="label" color={tone === 'danger' ? 'danger' : 'ink'}>
          {label}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {children}
    </View>
  );
}
