import type { Category } from './listings';

/** The method and its sources are in docs/how-we-count.md. */
export const CO2_PER_FOOD = 2.26;
export const DAILY_LOSS_GRAMS = 102;
export const ESTIMATED_GRAMS: Record<Category, number> = {
  bread: 250,
  deli: 200,
  meal: 380,
  sweets: 100,
  other: 200,
};

export interface Savings {
  grams: number;
  co2eGrams: number;
  savedYen: number;
}

interface Food {
  category: Category;
  weightGrams: number | null;
  originalPriceYen: number;
  rescuePriceYen: number;
}

export function savingsOf(food: Food, quantity: number): Savings {
  const grams = (food.weightGrams ?? ESTIMATED_GRAMS[food.category]) * quantity;
  const savedYen = (food.originalPriceYen - food.rescuePriceYen) * quantity;
  return { grams, co2eGrams: Math.round(grams * CO2_PER_FOOD), savedYen };
}
