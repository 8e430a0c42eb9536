import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme/tokens';
import { tones, type Tone } from '@/theme/tones';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  solid?: boolean;
}

/** A status or a tag. */
export default function Pill({
  label,
  tone = 'neutral',
  icon,
  solid = false,
}: Props): ReactElement {
  const { wash, text } = tones[tone];
  const color = solid ? 'white' : text;
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-tag px-2 py-1"
      style={{ backgroundColor: colors[solid ? text : wash] }}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="tag" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
