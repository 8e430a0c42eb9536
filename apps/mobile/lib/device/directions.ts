import type { Point } from '@food-rescue/core/rules/distance';
import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { toast } from '@/stores/feedback';

function mapsLink({ lat, lng, name }: Point & { name: string }): string {
  const point = `${lat},${lng}`;
  // Brackets end the label of a geo: link.
  const label = encodeURIComponent(name.replace(/[()]/g, ' '));
  return Platform.OS === 'ios'
    ? `maps://?daddr=${point}&dirflg=w`
    : `geo:${point}?q=${point}(${label})`;
}

/** Hands a place to the phone's maps app. */
export async function openDirections(place: Point & { name: string }): Promise<void> {
  await openURL(mapsLink(place)).catch(() => toast(t('common.noMapsApp'), { tone: 'error' }));
}
