import type { Point } from '@food-rescue/core/rules/distance';
import { useMemo } from 'react';
import type { Framing } from '@/lib/map/canvas';
import { toLngLat } from '@/lib/map/features';
import { ZOOMS } from '@/lib/map/overlays';
import { useGeoPack } from '@/lib/queries/places';

/** A close look at one spot. A pack without streets is shown from far enough to see stations. */
export function useSpotFraming({ lat, lng }: Point): Framing {
  const zoom = useGeoPack().data?.hasStreets ? ZOOMS.street : ZOOMS.stations;
  return useMemo(() => ({ center: toLngLat({ lat, lng }), zoom }), [lat, lng, zoom]);
}
