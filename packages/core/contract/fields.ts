import { z } from 'zod';
import { JAPAN_BOUNDS } from '../rules/distance';
import { readWholeNumber, tidyEmail } from '../rules/text';

// A rule of our own reports a snake_case code as its message, which the app puts into words.

export const id = z.uuid();

/** A time in an answer. */
export const isoTime = z.string().meta({ format: 'date-time' });

/** A time in a request. It needs an offset, since a bare one could be Japan's or UTC. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .transform((iso) => new Date(iso))
  .refine((date) => date.getUTCFullYear() >= 2000 && date.getUTCFullYear() < 2200, 'out_of_range');

// Control characters and broken surrogate pairs cannot be stored or shown.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

/** Free text, trimmed; may be empty. */
export function text(most: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(most, 'too_long')
    .refine((value) => !UNSTORABLE.test(value), 'unreadable_characters');
}

/** A name or the like: required, and kept to one line. */
export function line(most: number): z.ZodString {
  return text(most)
    .min(1, 'required')
    .overwrite((value) => value.replace(/\s*[\t\n\r]\s*/g, ' '));
}

export const email = z
  .string()
  .max(320, 'too_long')
  .overwrite(tidyEmail)
  .regex(z.regexes.html5Email, 'not_an_email')
  .regex(/@.+\./, 'not_an_email');

/** A number, or what someone typed for one (see `readWholeNumber`). */
export function wholeNumber(least: number, most: number): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().max(32)])
    .transform((value) => (typeof value === 'string' ? readWholeNumber(value) : value))
    .pipe(z.int('not_a_whole_number').min(least, 'too_small').max(most, 'too_big'));
}

/** A number in a query string. A blank one is an error, not zero. */
export function queryNumber(range: z.ZodNumber): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().trim().min(1, 'required')])
    .transform(Number)
    .pipe(range);
}

export const queryFlag = z.union([z.boolean(), z.stringbool()]);

const { south, north, west, east } = JAPAN_BOUNDS;
export const latitudeInJapan = z.number().min(south, 'outside_japan').max(north, 'outside_japan');
export const longitudeInJapan = z.number().min(west, 'outside_japan').max(east, 'outside_japan');

/** Any point on Earth, in a query string. */
export const queryPoint = {
  lat: queryNumber(z.number().min(-90).max(90)),
  lng: queryNumber(z.number().min(-180).max(180)),
};

export const idempotencyHeaders = z.looseObject({ 'idempotency-key': line(255).optional() });

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

export interface TimeCursor {
  at: Date;
  id: string;
}

export function writeTimeCursor(at: Date, rowId: string): string {
  return `${at.getTime()}_${rowId}`;
}

/** The place in a list ordered by a time and then an id. */
export const timeCursor = z
  .string()
  .regex(/^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'not_a_cursor')
  .transform((cursor): TimeCursor => ({
    at: new Date(Number.parseInt(cursor, 10)),
    id: cursor.slice(cursor.indexOf('_') + 1),
  }));
