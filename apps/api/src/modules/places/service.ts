import type { LocatedAddress, Place } from '@food-rescue/core/contract/places';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { Gazetteer } from './gazetteer';
import { geocode } from './geocode';
import { suggest } from './suggest';

// Opened on first use, and shared by the servers of one process.
const gazetteers = new Map<string, Gazetteer>();

function gazetteerOf({ config: { geoDir } }: Context): Gazetteer {
  const gazetteer = gazetteers.get(geoDir) ?? new Gazetteer(geoDir);
  gazetteers.set(geoDir, gazetteer);
  return gazetteer;
}

export function suggestPlaces(ctx: Context, typed: string): Place[] {
  return suggest(gazetteerOf(ctx), typed);
}

/** Refuses an address that is unknown or could be in several places. */
export function locateAddress(ctx: Context, address: string): LocatedAddress {
  const found = geocode(gazetteerOf(ctx), address);
  if (typeof found === 'string') throw new Refusal(found);
  return found;
}
