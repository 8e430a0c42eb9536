import type { Reservation } from '@food-rescue/core/contract/reservations';
import { cancelDeadline, isInTimeToCancel } from '@food-rescue/core/rules/reservations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/shared/Button';
import Text from '@/components/shared/Text';
import { ApiError } from '@/lib/api/errors';
import { useNow } from '@/lib/clock';
import { describeError } from '@/lib/i18n/errors';
import { formatMoment, formatYen } from '@/lib/i18n/format';
import { useCancelReservation } from '@/lib/queries/reserving';
import { confirm, toast } from '@/stores/feedback';

function explain(error: unknown): void {
  toast(describeError(error), { tone: 'error' });
}

export default function CancelTicket({ ticket }: { ticket: Reservation }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const inTime = isInTimeToCancel(ticket.pickupAt, now);
  const cancel = useCancelReservation(ticket.id);

  async function ask(): Promise<void> {
    if (!inTime) return explain(new ApiError('too_late_to_cancel'));
    const agreed = await confirm({
      title: t('handover.cancel.question'),
      message: t('handover.cancel.refund', { amount: formatYen(ticket.amountYen) }),
      confirmLabel: t('handover.cancel.yes'),
      cancelLabel: t('handover.cancel.no'),
      destructive: true,
    });
    if (agreed) cancel.mutate(undefined, { onError: explain });
  }

  const deadline = formatMoment(cancelDeadline(ticket.pickupAt), now);
  return (
    <View className="flex-row items-center gap-3 pl-1">
      <Text className="flex-1">
        {t(inTime ? 'handover.cancel.until' : 'handover.cancel.closed', { deadline })}
      </Text>
      <Button
        variant="outline"
        size="small"
        label={t('common.cancel')}
        busy={cancel.isPending}
        onPress={() => void ask()}
      />
    </View>
  );
}
