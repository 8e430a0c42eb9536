import type { Badge } from '@food-rescue/core/rules/ratings';
import { colors, type ColorName } from '@/theme/tokens';

export interface EmblemProps {
  badge: Badge;
  size: number;
}

export const EMBLEM_BOX = '0 0 48 48';

// Each has its own outline as well as its own colour, so they differ at 16 points and in grey.
const DRAWINGS: Record<Badge, [fill: ColorName, path: string][]> = {
  highQuality: [
    ['leaf', 'M24 1 44 12V36L24 47 4 36V12Z'],
    ['white', 'M17 14H31L38 22 24 38 10 22Z'],
    ['leaf-light', 'M18 22 24 14 30 22 24 38Z'],
  ],
  goodPortion: [
    ['crust', 'M24 2A22 22 0 1 0 24 46 22 22 0 1 0 24 2Z'],
    ['crust-tint', 'M13 22A5 5 0 0 1 17 15 7.5 7.5 0 0 1 31 15 5 5 0 0 1 35 22Z'],
    ['white', 'M10 24H38Q37 32 30 35V38H18V35Q11 32 10 24Z'],
  ],
  kindService: [
    ['berry', 'M24 45C10 35 2 27 2 17A12 12 0 0 1 24 10 12 12 0 0 1 46 17C46 27 38 35 24 45Z'],
    ['white', 'M16 24H32A8 8 0 0 1 16 24Z'],
    [
      'berry-tint',
      'M13 18A3 3 0 1 0 19 18 3 3 0 1 0 13 18ZM29 18A3 3 0 1 0 35 18 3 3 0 1 0 29 18Z',
    ],
  ],
  smoothPickup: [
    ['star', 'M14 3H34Q45 3 45 14V34Q45 45 34 45H14Q3 45 3 34V14Q3 3 14 3Z'],
    ['white', 'M12 18H17V16A7 7 0 0 1 31 16V18H36L38 38H10ZM20 18H28V16A4 4 0 0 0 20 16Z'],
    ['crust', 'M16 28 19 25 22 28 29 21 32 24 22 34Z'],
  ],
};

export function emblemLayers(badge: Badge): { fill: string; d: string; fillRule: 'evenodd' }[] {
  return DRAWINGS[badge].map(([color, d]) => ({ fill: colors[color], d, fillRule: 'evenodd' }));
}
