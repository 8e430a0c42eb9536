import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme/tokens';
import { tones, type Tone } from '@/theme/tones';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted rounded square. */
export default function IconTile({ icon, tone = 'leaf', size = 40 }: Props): ReactElement {
  const { wash, text } = tones[tone];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[wash] }}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}
