import type { Listing } from '@food-rescue/core/contract/listings';
import { japanDay } from '@food-rescue/core/rules/japan-time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/shared/Button';
import Card from '@/components/shared/Card';
import Notice from '@/components/shared/Notice';
import Row from '@/components/shared/Row';
import { formatWindow } from '@/lib/i18n/format';
import AllSlots from './AllSlots';
import CancelTerms from './CancelTerms';
import SlotChips from './SlotChips';
import type { Order } from './use-order';

const SHOWN_AT_ONCE = 8;

interface Props {
  listing: Listing;
  order: Order;
  now: number;
}

export default function PickupTimeCard({ listing, order, now }: Props): ReactElement {
  const { t } = useTranslation();
  const [showingAll, setShowingAll] = useState(false);
  const { slots, slot, setSlot } = order;
  const choice = { slot, pickupDay: japanDay(listing.pickupStart), onChange: setSlot };
  const soonest = slots.slice(0, SHOWN_AT_ONCE);
  const shown = slot && !soonest.includes(slot) ? [...soonest.slice(0, -1), slot] : soonest;
  return (
    <Card className="gap-2 pt-2">
      <Row
        icon="schedule"
        tone="berry"
        label={t('rescuing.listing.pickupTime')}
        hint={t('rescuing.listing.inJapanTime', { window: formatWindow(listing, now) })}
      />
      <SlotChips slots={shown} {...choice} />
      {slots.length > SHOWN_AT_ONCE && (
        <Button
          variant="secondary"
          size="small"
          label={t('rescuing.listing.laterTime')}
          onPress={() => setShowingAll(true)}
        />
      )}
      {slot ? (
        <CancelTerms pickupAt={slot} now={now} />
      ) : (
        <Notice tone="danger" message={t('rescuing.problems.slot_passed')} />
      )}
      {showingAll && <AllSlots slots={slots} {...choice} onClose={() => setShowingAll(false)} />}
    </Card>
  );
}
