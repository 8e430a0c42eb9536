// What the phone's map and the browser's have in common.
import type { Point } from '@food-rescue/core/rules/distance';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { Ref } from 'react';
import type { Bounds, LngLat } from './features';
import { ZOOMS } from './overlays';

export type Framing =
  | { center: LngLat; zoom: number }
  | { bounds: Bounds; padding: Record<'top' | 'right' | 'bottom' | 'left', number> };

export interface CanvasHandle {
  frame: (framing: Framing) => void;
  zoomBy: (steps: number) => void;
}

export interface CanvasProps {
  label: string;
  mapStyle: StyleSpecification;
  /** Where the map starts; use the handle to move it. */
  framing: Framing;
  /** A still map is a picture: it lets the page scroll. */
  still?: boolean;
  surroundings?: FeatureCollection;
  shops?: FeatureCollection;
  /** One shop, several that share a spot, or none for a tap beside them. */
  onShops?: (shopIds: string[]) => void;
  /** The centre, each time the map comes to rest. */
  onRest?: (centre: Point) => void;
  onFailure: () => void;
  ref?: Ref<CanvasHandle>;
}

/** Both MapLibre libraries' cluster sources have these. */
interface Clusters {
  getClusterExpansionZoom: (clusterId: number) => Promise<number>;
  getClusterLeaves: (clusterId: number, limit: number, offset: number) => Promise<Feature[]>;
}

export const MOVE_MS = 400;

/** A pin is chosen. A cluster opens: closer in, or as its shops when they cannot come apart. */
export async function answerTap(
  feature: Feature | undefined,
  clusters: Clusters,
  { frame, onShops }: Pick<CanvasHandle, 'frame'> & Pick<CanvasProps, 'onShops'>,
): Promise<void> {
  const choose = (shops: Feature[]): void =>
    onShops?.(shops.map((shop) => String(shop.properties?.shopId)));
  const { cluster_id: id, point_count: count } = (feature?.properties ?? {}) as Partial<
    Record<string, number>
  >;
  if (feature?.geometry.type !== 'Point' || id === undefined || count === undefined) {
    return choose(feature ? [feature] : []);
  }
  const zoom = await clusters.getClusterExpansionZoom(id);
  if (zoom > ZOOMS.most) return choose(await clusters.getClusterLeaves(id, count, 0));
  choose([]);
  frame({ center: feature.geometry.coordinates as LngLat, zoom: Math.min(zoom + 0.5, ZOOMS.most) });
}
