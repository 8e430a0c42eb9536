import type { Reservation } from '@food-rescue/core/contract/reservations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/shared/Icon';
import Photo from '@/components/shared/Photo';
import Text from '@/components/shared/Text';
import { useNow } from '@/lib/clock';
import { formatPickup, formatYen } from '@/lib/i18n/format';
import { colors, shadows } from '@/theme/tokens';
import { faceOf } from './faces';
import Perforation from './Perforation';
import TicketCode from './TicketCode';
import TicketOutcome from './TicketOutcome';
import { useJustCollected } from './use-just-collected';

export default function TicketCard({ ticket }: { ticket: Reservation }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const face = faceOf(ticket, now);
  const justCollected = useJustCollected(ticket.status);
  const { item, shop, quantity, code, secret, status } = ticket;
  return (
    <View testID="ticket" className="rounded-sheet bg-card" style={{ boxShadow: shadows.card }}>
      <View
        className="flex-row items-center gap-3 rounded-t-sheet px-4 py-3"
        style={{ backgroundColor: colors[face.ground] }}
      >
        <Icon name={face.icon} size={30} color={face.ink} />
        <View className="flex-1">
          <Text variant="section" color={face.ink} role="heading" aria-level={2} aria-live="polite">
            {face.title}
          </Text>
          <Text color={face.ink}>{face.detail}</Text>
        </View>
      </View>
      <View className="gap-2.5 px-4 pb-1 pt-3">
        <View className="flex-row items-center gap-3">
          <Photo
            small
            url={item.photoUrl}
            category={item.category}
            className="h-12 w-12 rounded-tile"
          />
          <View className="flex-1">
            <Text variant="heading" numberOfLines={2}>
              {item.name}
            </Text>
            <Text numberOfLines={1}>{shop.name}</Text>
          </View>
          <Text
            variant="title"
            aria-label={t('handover.quantity', { quantity })}
          >{`×${quantity}`}</Text>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <View accessible>
            <Text variant="caption">{t('handover.pickup')}</Text>
            <Text variant="section" color={status === 'paid' ? 'berry' : 'muted'}>
              {formatPickup(ticket, now)}
            </Text>
          </View>
          <View accessible className="items-end">
            <Text variant="caption">{t('handover.total')}</Text>
            <Text variant="section" color={status === 'paid' ? 'ink' : 'muted'}>
              {formatYen(ticket.amountYen)}
            </Text>
          </View>
        </View>
      </View>
      <Perforation />
      {status === 'paid' && code && secret ? (
        <TicketCode code={code} secret={secret} />
      ) : (
        <TicketOutcome ticket={ticket} celebrate={justCollected} />
      )}
    </View>
  );
}
