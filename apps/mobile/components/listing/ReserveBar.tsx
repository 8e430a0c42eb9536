import type { Listing } from '@food-rescue/core/contract/listings';
import { japanDay } from '@food-rescue/core/rules/japan-time';
import { isOffered } from '@food-rescue/core/rules/listings';
import { hasHoldLapsed } from '@food-rescue/core/rules/reservations';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Button from '@/components/shared/Button';
import ErrorNotice from '@/components/shared/ErrorNotice';
import Notice from '@/components/shared/Notice';
import Stepper from '@/components/shared/Stepper';
import Text from '@/components/shared/Text';
import { formatPickup, formatYen } from '@/lib/i18n/format';
import { useServerConfig } from '@/lib/queries/me';
import { useIsOnline } from '@/lib/queries/online';
import { useUpcomingReservations } from '@/lib/queries/reservations';
import { useReserve } from '@/lib/queries/reserving';
import IconFact from './IconFact';
import type { Order } from './use-order';

interface Props {
  listing: Listing;
  order: Order;
  now: number;
  onChangeTime: () => void;
}

export default function ReserveBar({ listing, order, now, onChangeTime }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useIsOnline();
  const minimumYen = useServerConfig().data?.minimumChargeYen ?? 0;
  const reserve = useReserve();
  const hold = useUpcomingReservations().data?.find(
    (each) => each.listingId === listing.id && each.status === 'held' && !hasHoldLapsed(each, now),
  );
  const { quantity, slot, amountYen } = order;
  const pay = ({ id }: { id: string }): void =>
    navigation.navigate('Payment', { reservationId: id });

  const offered = isOffered(listing, now);
  // A refusal is stale once food that had gone is back, as when someone's hold ends.
  const { reset } = reserve;
  useEffect(() => {
    if (offered) reset();
  }, [offered, reset]);

  async function holdAndPay(): Promise<void> {
    if (!slot) return;
    const held = await reserve
      .mutateAsync({ listingId: listing.id, quantity, pickupAt: slot.toISOString() })
      .catch(() => null);
    if (held && navigation.isFocused()) pay(held);
  }

  if (hold && !reserve.isPending) {
    return (
      <>
        <Notice
          icon="hourglass-top"
          message={t('rescuing.listing.youHold', { quantity: hold.quantity })}
        />
        <Button
          variant="pay"
          label={t('rescuing.listing.continueToPay')}
          onPress={() => pay(hold)}
        />
      </>
    );
  }

  function obstacle(): string | undefined {
    if (!offered)
      return t(
        listing.status === 'soldOut'
          ? 'rescuing.errors.sold_out'
          : 'rescuing.errors.listing_unavailable',
      );
    if (!online) return t('rescuing.listing.offline');
    if (amountYen < minimumYen) return t('rescuing.errors.below_minimum_charge', { minimumYen });
    return undefined;
  }
  // While our own order is on its way, it may be what emptied the shelf.
  const blocked = reserve.isPending ? undefined : obstacle();

  return (
    <>
      {blocked ? <Notice message={blocked} /> : <ErrorNotice error={reserve.error} />}
      {offered && (
        <View className="flex-row items-center justify-between gap-3">
          <Stepper
            label={t('rescuing.listing.quantity')}
            value={quantity}
            min={1}
            max={order.most}
            onChange={order.setQuantity}
          />
          <Pressable
            role="button"
            accessibilityHint={t('rescuing.listing.chooseTime')}
            onPress={onChangeTime}
            className="min-h-11 shrink items-end active:opacity-60"
          >
            <Text variant="section" className="font-extrabold">
              {formatYen(amountYen)}
            </Text>
            <IconFact
              icon="schedule"
              color="berry"
              text={
                slot
                  ? formatPickup({ pickupAt: slot, pickupDay: japanDay(listing.pickupStart) }, now)
                  : t('rescuing.listing.chooseTime')
              }
            />
          </Pressable>
        </View>
      )}
      <Button
        variant="pay"
        label={t('rescuing.listing.reserve')}
        busy={reserve.isPending}
        disabled={blocked !== undefined || !slot}
        onPress={holdAndPay}
      />
    </>
  );
}
