import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { colors, type ColorName } from '@/theme/tokens';

/** Write a name whole, in quotes: the web build keeps only the icons that it finds in the source. */
export type IconName = keyof typeof MaterialIcons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration: the control or text beside it carries the label. */
export default function Icon({ name, size = 20, color = 'body' }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
