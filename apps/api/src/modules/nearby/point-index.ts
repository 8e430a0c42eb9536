import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Point } from '@food-rescue/core/rules/distance';
import Flatbush from 'flatbush';

/** Mercator keeps directions, so within 5 km its order is the true one to within this factor. */
export const ORDER_SLACK = 1.003;

const mercatorX = (lng: number): number => lng * RADIANS_PER_DEGREE;
const mercatorY = (lat: number): number => Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));

export class PointIndex<Item extends Point> {
  private readonly tree: Flatbush | null = null;

  constructor(private readonly items: Item[]) {
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length, 8);
    for (const { lat, lng } of items) this.tree.add(mercatorX(lng), mercatorY(lat));
    this.tree.finish();
  }

  /** Up to `count` wanted items, about nearest first. Some may lie a little past the radius. */
  nearest(centre: Point, radiusM: number, count: number, wanted: (item: Item) => boolean): Item[] {
    const scale = EARTH_RADIUS_M * Math.cos(centre.lat * RADIANS_PER_DEGREE);
    const itemAt = (index: number): Item => this.items[index] as Item;
    const found = this.tree?.neighbors(
      mercatorX(centre.lng),
      mercatorY(centre.lat),
      count,
      (radiusM * ORDER_SLACK) / scale,
      (index) => wanted(itemAt(index)),
    );
    return found?.map(itemAt) ?? [];
  }
}
