import type { Point } from '@food-rescue/core/rules/distance';

/** The mean of some points, to about a metre. */
export function centreOf(points: Point[]): Point {
  const mean = (axis: keyof Point): number =>
    Number((points.reduce((sum, point) => sum + point[axis], 0) / points.length).toFixed(5));
  return { lat: mean('lat'), lng: mean('lng') };
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
