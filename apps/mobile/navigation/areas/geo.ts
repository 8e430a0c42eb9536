import type { Area } from '../area';

export type GeoParams = {
  Credits: undefined;
};

export const geoArea: Area<GeoParams> = {
  Credits: { load: () => import('@/app/browse/credits'), path: 'credits' },
};
