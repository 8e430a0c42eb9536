export const BADGES = ['highQuality', 'goodPortion', 'kindService', 'smoothPickup'] as const;
export type Badge = (typeof BADGES)[number];
