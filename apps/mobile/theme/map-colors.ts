import { colors } from './tokens';

/** The base map is quiet, so that prices and clusters are the only strong colours on it. */
export const mapColors = {
  land: '#F3F4EF',
  water: '#C9E2EC',
  green: '#DCEBD3',
  roadEdge: '#DDDFD9',
  road: colors.white,
  mainRoad: '#FFF3E8',
  rail: '#A9ACAB',
  subway: '#CDD2D6',
  boundary: '#CFC6CC',
  label: colors.muted,
  station: colors.body,
  halo: colors.white,
  radius: colors.leaf,
  origin: '#1F63C6',
  cluster: colors.leaf,
  price: colors.crust,
  chosenPrice: colors.ink,
  onPin: colors.white,
} as const;
