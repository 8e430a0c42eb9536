import { DAY_MS, epochMs, type Instant } from './japan-time';

export const BADGES = ['highQuality', 'goodPortion', 'kindService', 'smoothPickup'] as const;
export type Badge = (typeof BADGES)[number];

export const STARS = [1, 2, 3, 4, 5] as const;
export const REVIEWS_FOR_RATING = 3;
export const REVIEWS_FOR_BADGE = 5;
export const BADGE_PERCENT = 40;
const REVIEW_WINDOW_MS = 7 * DAY_MS;

/** All that a shop's rating and badges depend on. */
export interface Tally {
  count: number;
  /** How many reviews gave one star, two stars and so on. */
  spread: number[];
  tagged: Record<Badge, number>;
}

export const EMPTY_TALLY: Tally = {
  count: 0,
  spread: STARS.map(() => 0),
  tagged: { highQuality: 0, goodPortion: 0, kindService: 0, smoothPickup: 0 },
};

export function withReview(tally: Tally, review: { stars: number; tags: Badge[] }): Tally {
  const tagged = { ...tally.tagged };
  for (const tag of new Set(review.tags)) tagged[tag] += 1;
  const spread = tally.spread.map((given, index) => given + (index + 1 === review.stars ? 1 : 0));
  return { count: tally.count + 1, spread, tagged };
}

/** The mean in tenths, rounded half up. In floats, 87 / 20 would round down to 4.3. */
export function meanTenths(starSum: number, count: number): number {
  return count === 0 ? 0 : Math.floor((20 * starSum + count) / (2 * count));
}

export function ratingTenthsOf({ spread, count }: Tally): number {
  const starSum = spread.reduce((sum, given, index) => sum + given * (index + 1), 0);
  return meanTenths(starSum, count);
}

export function earnsBadge(tagged: number, count: number): boolean {
  return count >= REVIEWS_FOR_BADGE && 100 * tagged >= BADGE_PERCENT * count;
}

/** Strongest first. */
export function badgesOf({ tagged, count }: Tally): Badge[] {
  return BADGES.filter((badge) => earnsBadge(tagged[badge], count)).sort(
    (a, b) => tagged[b] - tagged[a],
  );
}

/** The fewest further reviews, each with the tag, that earn the badge; 0 once it is earned. */
export function reviewsToEarn(tagged: number, count: number): number {
  const forShare = Math.ceil((BADGE_PERCENT * count - 100 * tagged) / (100 - BADGE_PERCENT));
  return Math.max(0, REVIEWS_FOR_BADGE - count, forShare);
}

/** The fewest further reviews without the tag that lose the badge; 0 while it is not held. */
export function reviewsToLose(tagged: number, count: number): number {
  return earnsBadge(tagged, count) ? Math.floor((100 * tagged) / BADGE_PERCENT) + 1 - count : 0;
}

/** Days left to review, rounded up; 0 once 168 hours have passed since the pickup. */
export function daysLeftToReview(collectedAt: Instant, now: Instant): number {
  const leftMs = REVIEW_WINDOW_MS - Math.max(0, epochMs(now) - epochMs(collectedAt));
  return leftMs < 0 ? 0 : Math.max(1, Math.ceil(leftMs / DAY_MS));
}
