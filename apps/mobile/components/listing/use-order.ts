import type { Listing } from '@food-rescue/core/contract/listings';
import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import { mostReservable, totalYen } from '@food-rescue/core/rules/reservations';
import { slotsLeft } from '@food-rescue/core/rules/slots';
import { useState } from 'react';

/** The first time offered leaves this long to pay and walk there. */
const HEAD_START_MS = 10 * MINUTE_MS;

export interface Order {
  quantity: number;
  most: number;
  amountYen: number;
  slots: Date[];
  /** Absent once the chosen time has passed: another is never chosen for the user. */
  slot: Date | undefined;
  setQuantity: (quantity: number) => void;
  setSlot: (slot: Date) => void;
}

export function useOrder(listing: Listing, now: number): Order {
  const slots = slotsLeft(listing, now);
  const [wanted, setQuantity] = useState(1);
  const [chosen, setSlot] = useState(
    () => slots.find((slot) => slot.getTime() >= now + HEAD_START_MS) ?? slots.at(-1),
  );
  const most = Math.max(1, mostReservable(listing.quantityLeft));
  const quantity = Math.min(wanted, most);
  return {
    quantity,
    most,
    amountYen: totalYen(listing.rescuePriceYen, quantity),
    slots,
    slot: slots.find((slot) => slot.getTime() === chosen?.getTime()),
    setQuantity,
    setSlot,
  };
}
