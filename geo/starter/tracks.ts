// The source gives each line's stations in order, and no track between them.
import { metresBetween, type Point } from '@food-rescue/core/rules/distance';
import { centreOf, groupBy } from '../points';
import type { Railway } from './sources';

interface Track {
  from: Point;
  to: Point;
  metres: number;
}

const LOOP_LINE = /山手線|大阪環状線|名城線/;
const BRANCH_SHARE = 0.5;
const DETOUR = 1.25;
const LONGEST_TRACK_M = 40_000;

function track(from: Point, to: Point): Track {
  return { from, to, metres: metresBetween(from, to) };
}

/** A branch is listed after its main line, so its first station joins a nearer, earlier one. */
function tracksAlong(points: Point[]): Track[] {
  return points.slice(1).map((to, previous) =>
    points
      .slice(0, previous + 1)
      .map((from) => track(from, to))
      .reduceRight((best, other) => (other.metres < best.metres * BRANCH_SHARE ? other : best)),
  );
}

function isReachable(laid: Map<Point, Track[]>, { from, to, metres }: Track): boolean {
  const reached = new Map([[from, 0]]);
  const queue = [from];
  for (const point of queue) {
    for (const next of laid.get(point) ?? []) {
      const travelled = (reached.get(point) ?? 0) + next.metres;
      const isTooFar = travelled + metresBetween(next.to, to) > metres * DETOUR;
      if (isTooFar || travelled >= (reached.get(next.to) ?? Infinity)) continue;
      reached.set(next.to, travelled);
      queue.push(next.to);
    }
  }
  return reached.has(to);
}

/** Straight tracks between stations, without an express's chords across a local line's curve. */
export function layTracks(railways: Railway[]): Track[] {
  const interchanges = groupBy(
    railways.flatMap(({ stations }) => stations),
    ({ gid }) => gid,
  );
  const pointOf = new Map(
    [...interchanges].map(([gid, stops]) => [gid, centreOf(stops.map((stop) => stop.location))]),
  );
  const candidates = railways.flatMap(({ name, stations }) => {
    const points = stations.flatMap(({ gid }) => pointOf.get(gid) ?? []);
    const [first, last] = [points[0], points.at(-1)];
    const closing = first && last && LOOP_LINE.test(name.ja) ? [track(last, first)] : [];
    return [...tracksAlong(points), ...closing];
  });

  const laid = new Map<Point, Track[]>();
  return candidates
    .sort((one, other) => one.metres - other.metres)
    .filter((each) => {
      if (each.metres > LONGEST_TRACK_M || isReachable(laid, each)) return false;
      for (const way of [each, track(each.to, each.from)]) {
        laid.set(way.from, [...(laid.get(way.from) ?? []), way]);
      }
      return true;
    });
}
