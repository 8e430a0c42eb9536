import type { ReactElement } from 'react';
import { EMBLEM_BOX, emblemLayers, type EmblemProps } from './emblems';

/** The browser's own SVG keeps react-native-svg out of Home's script. */
export default function Emblem({ badge, size }: EmblemProps): ReactElement {
  return (
    <svg aria-hidden width={size} height={size} viewBox={EMBLEM_BOX} style={{ flexShrink: 0 }}>
      {emblemLayers(badge).map((layer) => (
        <path key={layer.d} {...layer} />
      ))}
    </svg>
  );
}
