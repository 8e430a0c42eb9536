import type { Category } from '@food-rescue/core/rules/listings';
import type { Tone } from '@/theme/tones';
import type { IconName } from './Icon';

export const CATEGORY_LOOKS: Record<Category, { icon: IconName; tone: Tone }> = {
  bread: { icon: 'bakery-dining', tone: 'crust' },
  deli: { icon: 'tapas', tone: 'leaf' },
  meal: { icon: 'ramen-dining', tone: 'crust' },
  sweets: { icon: 'cake', tone: 'berry' },
  other: { icon: 'shopping-basket', tone: 'leaf' },
};
