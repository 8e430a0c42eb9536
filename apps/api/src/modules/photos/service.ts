import { LARGEST_PHOTO_BYTES } from '@food-rescue/core/rules/photos';
import { eq } from 'drizzle-orm';
import type { Sql } from '../../db/engine';
import { only } from '../../db/rows';
import type { Context } from '../../platform/context';
import { Refusal, found } from '../../platform/refusal';
import { photos } from './tables';

/** Gives the photo's path. Call it outside a transaction. */
export async function storePhoto(
  ctx: Context,
  bytes: Uint8Array,
  uploaderId: string | null,
): Promise<string> {
  if (bytes.length > LARGEST_PHOTO_BYTES) throw new Refusal('photo_too_large');
  const prepared = await ctx.photos.prepare(bytes);
  if (prepared.outcome !== 'ready') throw new Refusal(prepared.outcome);
  const { large, small } = prepared;
  const { id } = only(
    await ctx.db
      .insert(photos)
      .values({ uploaderId, large, small, createdAt: ctx.clock.now() })
      .returning({ id: photos.id }),
  );
  return `/v1/photos/${id}`;
}

export async function readPhoto(
  db: Sql,
  photoId: string,
  size: 'small' | 'large',
): Promise<Buffer> {
  const [photo] = await db
    .select({ bytes: photos[size] })
    .from(photos)
    .where(eq(photos.id, photoId));
  return found(photo).bytes;
}
