import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { counterEndpoints } from './counter';
import { favouriteEndpoints } from './favourites';
import { impactEndpoints } from './impact';
import { listingEndpoints } from './listings';
import { messageEndpoints } from './messages';
import { nearbyEndpoints } from './nearby';
import { paymentEndpoints } from './payments';
import { photoEndpoints } from './photos';
import { placeEndpoints } from './places';
import { reservationEndpoints } from './reservations';
import { reviewEndpoints } from './reviews';
import { shopEndpoints } from './shops';
import { systemEndpoints } from './system';

/** Every route under `/v1`. The server registers from it and the app takes its types from it. */
export const endpoints = {
  ...accountEndpoints,
  ...counterEndpoints,
  ...favouriteEndpoints,
  ...impactEndpoints,
  ...listingEndpoints,
  ...messageEndpoints,
  ...nearbyEndpoints,
  ...paymentEndpoints,
  ...photoEndpoints,
  ...placeEndpoints,
  ...reservationEndpoints,
  ...reviewEndpoints,
  ...shopEndpoints,
  ...systemEndpoints,
};

export type EndpointKey = keyof typeof endpoints;

type Part = 'query' | 'headers' | 'body' | 'response';

type SchemaOf<Key extends EndpointKey, Name extends Part> = (typeof endpoints)[Key] extends {
  [name in Name]: infer Schema extends z.ZodType;
}
  ? Schema
  : z.ZodUndefined;

/** A part of a request as the caller writes it. */
export type Sent<Key extends EndpointKey, Name extends Part> = z.input<SchemaOf<Key, Name>>;

/** A part of a request after it was checked and tidied. */
export type Received<Key extends EndpointKey, Name extends Part> = z.output<SchemaOf<Key, Name>>;

export type Answer<Key extends EndpointKey> = (typeof endpoints)[Key] extends { produces: string }
  ? string | Uint8Array
  : Received<Key, 'response'>;

type ParamName<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamName<Tail>
    : Rest
  : never;

export type PathParams<Key extends EndpointKey> = Record<ParamName<Key>, string>;
