import { statusForStock } from '@food-rescue/core/rules/listings';
import { eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import type { Tx } from '../../db/store';
import { found } from '../../platform/refusal';
import { listings, type ListingRow } from './tables';

/** Whoever changes a listing or its stock holds this lock first. */
export async function lockListing(tx: Tx, listingId: string): Promise<ListingRow> {
  const [row] = await tx
    .select()
    .from(listings)
    .where(eq(listings.id, listingId))
    .for('no key update');
  return found(row);
}

/** Changes the stock of a locked listing, which sells it out or reopens it. */
export async function changeStock(tx: Tx, listing: ListingRow, by: number): Promise<ListingRow> {
  const quantityLeft = listing.quantityLeft + by;
  tx.announce({ topic: 'listing', listingId: listing.id, shopId: listing.shopId });
  return only(
    await tx
      .update(listings)
      .set({ quantityLeft, status: statusForStock(listing.status, quantityLeft) })
      .where(eq(listings.id, listing.id))
      .returning(),
  );
}
