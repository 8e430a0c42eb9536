import { MINUTE_MS, epochMs } from '@food-rescue/core/rules/japan-time';
import { LATE_TICKET_MS } from '@food-rescue/core/rules/reservations';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Icon from '@/components/shared/Icon';
import Text from '@/components/shared/Text';
import { useNow } from '@/lib/clock';
import { formatPickup } from '@/lib/i18n/format';
import { useUpcomingReservations } from '@/lib/queries/reservations';
import { colors } from '@/theme/tokens';
import { faceOf } from './faces';

/** The soonest paid ticket, one tap from launch. */
export default function NextPickup(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const next = useUpcomingReservations().data?.find(
    ({ status, pickupAt }) => status === 'paid' && now < epochMs(pickupAt) + LATE_TICKET_MS,
  );
  if (!next) return null;
  const { ground, ink, state, title } = faceOf(next, now);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Ticket', { reservationId: next.id })}
      className="flex-row items-center gap-3 rounded-card px-4 py-3 active:opacity-80"
      style={{ backgroundColor: colors[ground] }}
    >
      <Icon name="qr-code-2" size={36} color={ink} />
      <View className="flex-1">
        <Text variant="tag" color={ink}>
          {state === 'paid' ? t('handover.next') : title}
        </Text>
        <Text variant="heading" color={ink}>
          {formatPickup(next, now)}
        </Text>
        <Text color={ink} numberOfLines={1}>
          {next.shop.name}
        </Text>
      </View>
      <Icon name="chevron-right" size={24} color={ink} />
    </Pressable>
  );
}
