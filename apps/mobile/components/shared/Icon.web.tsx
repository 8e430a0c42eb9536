import type { ReactElement } from 'react';
import { colors } from '@/theme/tokens';
import type { IconProps } from './Icon';

/** Drawn by the cut-down font and rules of scripts/web-fonts.ts. */
export default function Icon({ name, size = 20, color = 'body' }: IconProps): ReactElement {
  const style = { fontSize: size, width: size, height: size, flex: 'none', color: colors[color] };
  return <span aria-hidden data-icon={name} style={style} />;
}
