import { metresBetween, type Point } from '@food-rescue/core/rules/distance';
import { nameKey } from '../../apps/api/src/modules/places/spelling';
import { centreOf, groupBy } from '../points';
import type { Row } from '../tables';
import { romaniser } from './romaji';
import { intact, readOsmAreas, type Railway, type Stop } from './sources';

type Municipality = Omit<Row<'municipalities'>, 'county' | 'city_kana' | 'ward_kana'>;

export interface StarterPlaces {
  prefectures: Omit<Row<'prefectures'>, 'kana'>[];
  municipalities: Municipality[];
  stations: Omit<Row<'stations'>, 'kana' | 'passengers_per_day'>[];
}

function nearest<Place extends Point>(places: Place[], to: Point): Place {
  return places.reduce((best, place) =>
    metresBetween(place, to) < metresBetween(best, to) ? place : best,
  );
}

function osmMunicipalities(): Omit<Municipality, 'city_code'>[] {
  return readOsmAreas('cities')
    .filter(({ city_ja }) => /[市区町村]$/.test(city_ja ?? ''))
    .map((area) => ({
      prefecture: area.state_ja,
      city: area.city_ja ?? '',
      city_romaji: area.city_en ?? '',
      ward: '',
      ward_romaji: '',
      lat: area.latitude,
      lng: area.longitude,
    }));
}

/** Wards, and the cities that the OpenStreetMap list lacks, placed amid their stations. */
function municipalitiesAround(stops: Stop[], withWard: boolean): Omit<Municipality, 'city_code'>[] {
  const addresses = stops
    .map(({ location }) => ({
      prefecture: intact(location.administrativeArea1.ja),
      city: intact(location.locality1.ja),
      city_romaji: intact(location.locality1.en),
      ward: withWard ? intact(location.ward.ja) : '',
      ward_romaji: withWard ? intact(location.ward.en) : '',
      lat: location.lat,
      lng: location.lng,
    }))
    .filter(({ prefecture, city }) => prefecture && city.endsWith('市'))
    .filter(({ ward }) => !withWard || ward.endsWith('区'));
  const groups = groupBy(addresses, ({ prefecture, city, ward }) => prefecture + city + ward);
  return [...groups.values()].map((group) => ({ ...group[0], ...centreOf(group) }));
}

export function starterPlaces(railways: Railway[]): StarterPlaces {
  const stops = railways.flatMap((railway) => railway.stations);
  const prefectures = readOsmAreas('states').map((area) => ({
    name: area.state_ja,
    romaji: area.state_en.replace(' Prefecture', ''),
    lat: area.latitude,
    lng: area.longitude,
  }));
  const everyMention = [
    ...osmMunicipalities(),
    ...municipalitiesAround(stops, false),
    ...municipalitiesAround(stops, true),
  ];
  const byName = groupBy(everyMention, ({ prefecture, city, ward }) => prefecture + city + ward);
  // The sources have no JIS codes; a code only has to be unique within its pack.
  const cities = new Map(
    [...byName].map(([name, [first]], at) => [name, { ...first, city_code: `s${at}` }]),
  );
  const municipalities = [...cities.values()];

  const romanise = romaniser(stops);
  const sameStation = groupBy(stops, ({ gid, name }) => `${gid} ${nameKey(name.ja)}`);
  const stations = [...sameStation.values()].map((group) => {
    const point = centreOf(group.map(({ location }) => location));
    const city = group
      .map(({ location: { administrativeArea1: prefecture, locality1, ward } }) =>
        cities.get(`${prefecture.ja}${locality1.ja}${ward.ja ?? ''}`),
      )
      .find(Boolean);
    const prefecture =
      city?.prefecture ??
      group.map(({ location }) => intact(location.administrativeArea1.ja)).find(Boolean) ??
      nearest(municipalities, point).prefecture;
    const lines = group[0].lines.map(({ name }) => name.ja);
    return {
      name: group[0].name.ja,
      romaji: romanise(group),
      prefecture,
      city_code: city?.city_code ?? '',
      lines: lines.join('|'),
      ...point,
    };
  });
  return { prefectures, municipalities, stations };
}
