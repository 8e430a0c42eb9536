import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { EMBLEM_BOX, emblemLayers, type EmblemProps } from './emblems';

export default function Emblem({ badge, size }: EmblemProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={EMBLEM_BOX}>
      {emblemLayers(badge).map((layer) => (
        <Path key={layer.d} {...layer} />
      ))}
    </Svg>
  );
}
