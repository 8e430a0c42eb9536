import type { Reservation } from '@food-rescue/core/contract/reservations';
import { Suspense, lazy, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/shared/Icon';
import IconTile from '@/components/shared/IconTile';
import Text from '@/components/shared/Text';
import { formatYen } from '@/lib/i18n/format';

// Reanimated is heavy on web, and the code must not wait for it. Unfetched, the stamp stands still.
const StampIn = lazy<ComponentType<{ children?: ReactNode }>>(() =>
  import('./StampIn').catch(() => ({ default: View })),
);

const STAMP = (
  <View className="h-24 w-24 items-center justify-center rounded-full border-8 border-leaf-tint bg-leaf">
    <Icon name="check" size={48} color="white" />
  </View>
);

interface Props {
  ticket: Reservation;
  celebrate: boolean;
}

/** Stands where the code was, so that a spent ticket has nothing to show a clerk. */
export default function TicketOutcome({ ticket, celebrate }: Props): ReactElement {
  const { t } = useTranslation();
  const { status, cancelledBy, cancelReason, refundDue } = ticket;
  if (status === 'collected') {
    return (
      <View className="items-center gap-3 px-4 pb-5 pt-3">
        <View className="h-24">
          {celebrate ? (
            <Suspense>
              <StampIn>{STAMP}</StampIn>
            </Suspense>
          ) : (
            STAMP
          )}
        </View>
        <Text variant="heading" className="text-center">
          {t('handover.thanks')}
        </Text>
      </View>
    );
  }
  const byShop = cancelledBy === 'shop';
  return (
    <View className="items-center gap-2 px-4 pb-5 pt-3">
      <IconTile icon="block" tone="neutral" size={56} />
      <Text variant="heading" className="text-center">
        {t('handover.notValid')}
      </Text>
      {byShop && cancelReason ? (
        <Text className="text-center">{t('handover.shopReason', { reason: cancelReason })}</Text>
      ) : null}
      {byShop && (refundDue || status === 'refunded') && (
        <Text className="text-center">
          {t(`handover.state.${refundDue ? 'refunding' : 'refunded'}.detail`, {
            amount: formatYen(ticket.amountYen),
          })}
        </Text>
      )}
    </View>
  );
}
