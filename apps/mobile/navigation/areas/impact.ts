import type { Area } from '../area';

export type ImpactParams = {
  MyImpact: undefined;
  HowWeCount: undefined;
};

export const impactArea: Area<ImpactParams> = {
  MyImpact: { load: () => import('@/app/impact/my-impact'), path: 'impact' },
  HowWeCount: { load: () => import('@/app/impact/how-we-count'), path: 'how-we-count' },
};
