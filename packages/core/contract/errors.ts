import { z } from 'zod';
import { accountErrors } from './accounts';
import { counterErrors } from './counter';
import { favouriteErrors } from './favourites';
import { impactErrors } from './impact';
import { listingErrors } from './listings';
import { messageErrors } from './messages';
import { paymentErrors } from './payments';
import { photoErrors } from './photos';
import { placeErrors } from './places';
import { reservationErrors } from './reservations';
import { reviewErrors } from './reviews';
import { shopErrors } from './shops';
import { systemErrors } from './system';

export const errors = {
  ...accountErrors,
  ...counterErrors,
  ...favouriteErrors,
  ...impactErrors,
  ...listingErrors,
  ...messageErrors,
  ...paymentErrors,
  ...photoErrors,
  ...placeErrors,
  ...reservationErrors,
  ...reviewErrors,
  ...shopErrors,
  ...systemErrors,
};

export type ErrorCode = keyof typeof errors;

export const errorBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** For `invalid_input`: a snake_case problem by field path. */
    fields: z.record(z.string(), z.string()).optional(),
    details: z
      .record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]))
      .optional(),
  }),
});
export type ErrorBody = z.output<typeof errorBody>;
export type ErrorDetails = NonNullable<ErrorBody['error']['details']>;
