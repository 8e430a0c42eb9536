import type { Point } from '@food-rescue/core/rules/distance';

/** A desktop has no maps app to hand a place to, so this opens OpenStreetMap in a new tab. */
export async function openDirections({ lat, lng }: Point & { name: string }): Promise<void> {
  window.open(`https://www.openstreetmap.org/directions?to=${lat},${lng}`, '_blank', 'noreferrer');
}
