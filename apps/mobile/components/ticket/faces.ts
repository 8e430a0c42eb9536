import type { Reservation } from '@food-rescue/core/contract/reservations';
import { MINUTE_MS, epochMs } from '@food-rescue/core/rules/japan-time';
import { ticketState, type TicketState } from '@food-rescue/core/rules/ticket';
import { t } from 'i18next';
import type { IconName } from '@/components/shared/Icon';
import { formatMoment, formatYen } from '@/lib/i18n/format';
import type { ColorName } from '@/theme/tokens';

interface Look {
  icon: IconName;
  ground: ColorName;
  ink: ColorName;
}

// Only a ticket that can still be collected has a solid band.
const LOOKS: Record<TicketState, Look> = {
  paid: { icon: 'confirmation-number', ground: 'leaf', ink: 'white' },
  due: { icon: 'storefront', ground: 'berry', ink: 'white' },
  late: { icon: 'directions-run', ground: 'crust', ink: 'white' },
  unpaid: { icon: 'hourglass-empty', ground: 'crust-tint', ink: 'crust' },
  collected: { icon: 'check', ground: 'leaf-tint', ink: 'leaf-deep' },
  cancelled: { icon: 'block', ground: 'line', ink: 'body' },
  refunding: { icon: 'currency-yen', ground: 'line', ink: 'body' },
  refunded: { icon: 'undo', ground: 'line', ink: 'body' },
  shopCancelled: { icon: 'remove-shopping-cart', ground: 'danger-wash', ink: 'danger' },
  noShow: { icon: 'event-busy', ground: 'danger-wash', ink: 'danger' },
};

export interface Face extends Look {
  state: TicketState;
  title: string;
  detail: string;
}

function formatSpan(ms: number): string {
  const whole = Math.ceil(Math.abs(ms) / MINUTE_MS);
  const [hours, minutes] = [Math.floor(whole / 60), whole % 60];
  if (hours === 0) return t('handover.span.minutes', { minutes });
  return t(minutes === 0 ? 'handover.span.hours' : 'handover.span.both', { hours, minutes });
}

export function faceOf(ticket: Reservation, now: number): Face {
  const state = ticketState(ticket, now);
  const facts = {
    span: formatSpan(epochMs(ticket.pickupAt) - now),
    when: formatMoment(ticket.collectedAt ?? now, now),
    amount: formatYen(ticket.amountYen),
  };
  return {
    ...LOOKS[state],
    state,
    title: t(`handover.state.${state}.title`),
    detail: t(`handover.state.${state}.detail`, facts),
  };
}
