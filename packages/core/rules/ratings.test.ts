import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  BADGES,
  EMPTY_TALLY,
  badgesOf,
  earnsBadge,
  meanTenths,
  ratingTenthsOf,
  reviewsToEarn,
  reviewsToLose,
  withReview,
} from './ratings';

test('87 stars over 20 reviews is 4.4, and 4 of 4 is too few for a badge', () => {
  expect(meanTenths(87, 20)).toBe(44);
  expect(earnsBadge(4, 4)).toBe(false);
});

test('the tally agrees with a recount', () => {
  const review = fc.record({
    stars: fc.integer({ min: 1, max: 5 }),
    tags: fc.subarray([...BADGES]),
  });
  const agrees = (all) => {
    const tally = all.reduce(withReview, EMPTY_TALLY);
    const stars = all.reduce((sum, one) => sum + one.stars, 0);
    expect(ratingTenthsOf(tally)).toBe(Math.round((10 * stars) / all.length));
    const share = (tag) => all.filter(({ tags }) => tags.includes(tag)).length / all.length;
    const earned = BADGES.filter((tag) => all.length >= 5 && share(tag) >= 0.4);
    expect(new Set(badgesOf(tally))).toEqual(new Set(earned));
  };
  fc.assert(fc.property(fc.array(review, { minLength: 1, maxLength: 60, size: 'max' }), agrees), {
    seed: 4,
  });
});

test('the reviews needed to earn or lose a badge are the true minimum', () => {
  for (let count = 0; count <= 60; count += 1) {
    for (let tagged = 0; tagged <= count; tagged += 1) {
      let [toEarn, toLose] = [0, 0];
      while (!earnsBadge(tagged + toEarn, count + toEarn)) toEarn += 1;
      while (earnsBadge(tagged, count + toLose)) toLose += 1;
      expect([reviewsToEarn(tagged, count), reviewsToLose(tagged, count)]).toEqual([
        toEarn,
        toLose,
      ]);
    }
  }
});
