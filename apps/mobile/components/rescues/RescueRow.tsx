import type { Reservation } from '@food-rescue/core/contract/reservations';
import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import type { ReservationStatus } from '@food-rescue/core/rules/reservations';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import IconFact from '@/components/listing/IconFact';
import ReviewPrompt from '@/components/reviews/ReviewPrompt';
import Card from '@/components/shared/Card';
import Icon from '@/components/shared/Icon';
import Photo from '@/components/shared/Photo';
import Pill from '@/components/shared/Pill';
import Text from '@/components/shared/Text';
import { useNow } from '@/lib/clock';
import { formatPickup, formatYen } from '@/lib/i18n/format';
import type { Tone } from '@/theme/tones';

const TONES: Record<ReservationStatus, Tone> = {
  held: 'crust',
  paid: 'leaf',
  collected: 'leaf',
  cancelled: 'neutral',
  refunded: 'neutral',
  noShow: 'danger',
};

export default function RescueRow({ reservation }: { reservation: Reservation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { id, item, shop, status, quantity } = reservation;
  return (
    <Card className="gap-3 p-3">
      <Pressable
        role="button"
        onPress={() =>
          navigation.navigate(reservation.paidAt ? 'Ticket' : 'Payment', { reservationId: id })
        }
        className="flex-row items-center gap-3 active:opacity-70"
      >
        <Photo
          small
          url={item.photoUrl}
          category={item.category}
          className="h-[72px] w-[72px] rounded-control"
        />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Pill
              tone={TONES[status]}
              solid={status === 'paid'}
              label={t(`common.status.${status}`)}
            />
            <IconFact
              icon="schedule"
              color={status === 'paid' ? 'berry' : 'muted'}
              text={formatPickup(reservation, now)}
            />
          </View>
          <Text variant="label" numberOfLines={2}>
            {quantity > 1 ? `${item.name} × ${quantity}` : item.name}
          </Text>
          <View className="flex-row items-center gap-2">
            <Text variant="caption" numberOfLines={1} className="flex-1">
              {shop.name}
            </Text>
            <Text variant="label">{formatYen(reservation.amountYen)}</Text>
          </View>
        </View>
        {status === 'paid' && <Icon name="qr-code-2" size={28} color="leaf" />}
      </Pressable>
      {status === 'collected' && <ReviewPrompt reservation={reservation} compact />}
    </Card>
  );
}
