import type { LocatedAddress } from '@food-rescue/core/contract/places';
import type { Point } from '@food-rescue/core/rules/distance';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocatedAddress } from '@/lib/queries/places';
import { useSettled } from '@/lib/use-settled';

const TYPING_PAUSE_MS = 600;

interface AddressPin {
  /** Null while the address has no position. */
  point: Point | null;
  /** A person put the pin there, now or before the shop was last saved. */
  isPlaced: boolean;
  isLooking: boolean;
  lookup: UseQueryResult<LocatedAddress>;
  place: (point: Point) => void;
}

/** The pin follows the address, but one placed by hand stays while only the building changes. */
export function useAddressPin(address: string, savedPin: Point | null): AddressPin {
  const [placed, setPlaced] = useState(savedPin && { point: savedPin, address });
  const settled = useSettled(address, TYPING_PAUSE_MS);
  const lookup = useLocatedAddress(settled);
  const placedAt = useLocatedAddress(placed?.address ?? '').data;
  const found = settled === address ? lookup.data : undefined;

  const isSameSpot =
    found !== undefined &&
    found.matched === placedAt?.matched &&
    (found.precision === 'block' || address.startsWith(placed?.address ?? ''));
  const kept = placed && (placed.address === address || isSameSpot) ? placed.point : undefined;
  return {
    point: kept ?? found ?? null,
    isPlaced: kept !== undefined,
    isLooking: settled !== address || lookup.isFetching,
    lookup,
    place: (point) => setPlaced({ point, address }),
  };
}
