import type { Message } from '@food-rescue/core/contract/messages';
import { t } from 'i18next';

/** `default` means that the user can still be asked. */
export type AlertPermission = 'granted' | 'denied' | 'default';

export interface Alert {
  id: string;
  kind: Message['kind'];
  title: string;
  body: string;
  /** The link that a tap opens. */
  path: string;
}

export function alertFor(message: Message): Alert {
  const { id, kind, shopId, listingId, reservationId } = message;
  const ticket = `tickets/${reservationId}`;
  const reputation = `shops/${shopId}/reputation`;
  const paths = {
    newListing: `listings/${listingId}`,
    pickupReminder: ticket,
    shopCancelled: ticket,
    reviewReminder: `${ticket}/review`,
    badgeEarned: reputation,
    badgeLapsed: reputation,
  };
  const body = t(`account.messages.${kind}`, { listing: message.listingName ?? '' });
  return { id, kind, title: message.shopName ?? 'Food Rescue', body, path: paths[kind] };
}
