import { z } from 'zod';
import { MOST_COMMENT_CHARACTERS, commentLength } from '../rules/comments';
import { BADGES } from '../rules/ratings';
import type { EndpointTable, ErrorTable } from './endpoint';
import { id, isoTime, listOf, text, timeCursor } from './fields';

// Room for 300 of the longest emoji, and a bound on piles of combining marks.
const MOST_COMMENT_CODE_UNITS = 6000;

const badge = z.enum(BADGES);

export const reviewInput = z.object({
  stars: z.int().min(1).max(5),
  tags: z
    .array(badge)
    .max(20)
    .default([])
    .transform((tags) => BADGES.filter((tag) => tags.includes(tag))),
  comment: text(MOST_COMMENT_CODE_UNITS)
    .refine((comment) => commentLength(comment) <= MOST_COMMENT_CHARACTERS, 'too_long')
    .nullish(),
});
export type ReviewInput = z.output<typeof reviewInput>;

export const review = z.object({
  id,
  shopId: id,
  /** A display name; null once the account was deleted. */
  author: z.string().nullable(),
  itemName: z.string(),
  stars: z.int(),
  tags: z.array(badge),
  comment: z.string().nullable(),
  createdAt: isoTime,
});
export type Review = z.output<typeof review>;

export const postedReview = review.extend({
  reservationId: id,
  userId: id,
  /** The shop just after this review, and the badges that the review earned it. */
  effect: z.object({ ratingAvg: z.number(), reviewCount: z.int(), earned: z.array(badge) }),
});
export type PostedReview = z.output<typeof postedReview>;

export const reputation = z.object({
  ratingAvg: z.number(),
  reviewCount: z.int(),
  /** How many reviews gave one star, two stars and so on. */
  spread: z.array(z.int()),
  /** All four; `since` is null for one that is not held. */
  badges: z.array(z.object({ badge, tagged: z.int(), since: isoTime.nullable() })),
  /** The last twelve months in Japan that had reviews, latest first, as `YYYY-MM`. */
  months: z.array(z.object({ month: z.string(), reviewCount: z.int(), ratingAvg: z.number() })),
});
export type Reputation = z.output<typeof reputation>;
export type BadgeStanding = Reputation['badges'][number];

export const reviewEndpoints = {
  'POST /reservations/:id/review': {
    summary: 'Review a collected rescue, once, within seven days',
    body: reviewInput,
    response: postedReview,
    status: 201,
  },
  'GET /shops/:id/reviews': {
    summary: "A shop's reviews, latest first",
    query: z.object({ tag: badge.optional(), cursor: timeCursor.optional() }),
    response: listOf(review),
  },
  'GET /shops/:id/reputation': {
    summary: "The counts behind a shop's rating and badges",
    response: reputation,
  },
  'POST /reviews/:id/report': { summary: "Ask the operator to look at a review's comment" },
} as const satisfies EndpointTable;

export const reviewErrors = {
  review_before_pickup: [409, 'A rescue can be reviewed once it is collected'],
  already_reviewed: [409, 'This rescue already has a review'],
  review_window_closed: [409, 'A rescue can be reviewed for seven days'],
  own_shop_review: [403, "A shop's members cannot review it"],
} as const satisfies ErrorTable;
