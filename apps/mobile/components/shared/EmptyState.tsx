import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import Button from './Button';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Text from './Text';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  hint,
  tone,
  action,
  children,
}: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 px-5 py-8">
      <IconTile icon={icon} tone={tone} size={72} />
      <Text variant="heading" className="mt-1 text-center">
        {title}
      </Text>
      {hint ? <Text className="text-center">{hint}</Text> : null}
      {action && <Button size="small" className="mt-1" {...action} />}
      {children}
    </View>
  );
}
