import type { Reservation } from '@food-rescue/core/contract/reservations';
import { epochMs } from '@food-rescue/core/rules/japan-time';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PayPanel from '@/components/payment/PayPanel';
import Button from '@/components/shared/Button';
import ErrorNotice from '@/components/shared/ErrorNotice';
import Notice from '@/components/shared/Notice';
import { useNow } from '@/lib/clock';
import { keys } from '@/lib/queries/keys';
import { useIsOnline } from '@/lib/queries/online';
import { keepReservation } from '@/lib/queries/reservations';
import { useCancelReservation } from '@/lib/queries/reserving';
import { confirm } from '@/stores/feedback';
import FinalConfirmation from './FinalConfirmation';
import HoldCountdown from './HoldCountdown';

/** A held reservation: the time left, what is being bought, and the ways to pay or let go. */
export default function Checkout({ reservation }: { reservation: Reservation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useQueryClient();
  const online = useIsOnline();
  const now = useNow();
  const { id } = reservation;
  const letGo = useCancelReservation(id);
  const leftMs = epochMs(reservation.holdExpiresAt) - now;

  // Past the deadline only the server can say whether a last-moment payment got in.
  const overdueSteps = leftMs > 0 ? 0 : 1 + Math.floor(-leftMs / 3000);
  useEffect(() => {
    if (overdueSteps > 0)
      void client.invalidateQueries({ queryKey: keys.reservation(id) }, { cancelRefetch: false });
  }, [overdueSteps, client, id]);

  async function askToLetGo(): Promise<void> {
    const sure = await confirm({
      title: t('rescuing.payment.letGoTitle'),
      message: t('rescuing.payment.letGoBody'),
      confirmLabel: t('rescuing.payment.letGoConfirm'),
      cancelLabel: t('rescuing.payment.keep'),
      destructive: true,
    });
    const released = sure && (await letGo.mutateAsync().catch(() => null));
    if (released && navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <HoldCountdown leftMs={leftMs} />
      {!online && (
        <Notice
          icon="cloud-off"
          tone="danger"
          className="mx-4 my-1"
          message={t('rescuing.payment.offline')}
        />
      )}
      <PayPanel
        reservation={reservation}
        disabled={!online || leftMs <= 0 || letGo.isPending}
        onPaid={(paid) => void keepReservation(client, paid)}
      >
        <FinalConfirmation reservation={reservation} now={now} />
        <ErrorNotice error={letGo.error} />
        <Button
          variant="outline"
          size="small"
          label={t('rescuing.payment.letGo')}
          busy={letGo.isPending}
          disabled={!online}
          onPress={askToLetGo}
        />
      </PayPanel>
    </>
  );
}
