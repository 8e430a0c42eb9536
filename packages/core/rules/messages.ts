export const MESSAGE_KINDS = [
  'newListing',
  'pickupReminder',
  'shopCancelled',
  'reviewReminder',
  'badgeEarned',
  'badgeLapsed',
] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

/** For one shop and one follower, in a Japanese calendar day. */
export const MOST_ALERTS_A_DAY = 3;
