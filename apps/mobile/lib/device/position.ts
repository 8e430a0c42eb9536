import type { Point } from '@food-rescue/core/rules/distance';
import * as Location from 'expo-location';

const PATIENCE_MS = 12_000;

/** About ten metres: as much as a walking distance needs, and no more is sent. */
function coarse(degrees: number): number {
  return Number(degrees.toFixed(4));
}

/** Where the phone is. With `ask` false it never shows the permission prompt. */
export async function readPosition({
  ask,
}: {
  ask: boolean;
}): Promise<Point | 'denied' | 'unavailable'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted) return 'denied';
    // A browser would otherwise answer with the first position that it ever found.
    const options = { accuracy: Location.Accuracy.Balanced, maximumAge: 0 };
    const fix = await Promise.race([
      Location.getCurrentPositionAsync(options),
      // Underground, a fix may never come.
      new Promise<Location.LocationObject | null>((resolve) => {
        timer = setTimeout(() => resolve(Location.getLastKnownPositionAsync()), PATIENCE_MS);
      }),
    ]);
    return fix
      ? { lat: coarse(fix.coords.latitude), lng: coarse(fix.coords.longitude) }
      : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
