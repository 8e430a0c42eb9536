import type { Reservation } from '@food-rescue/core/contract/reservations';
import { timeOnPickupDay } from '@food-rescue/core/rules/slots';
import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RescueSavings from '@/components/impact/RescueSavings';
import ReviewPrompt from '@/components/reviews/ReviewPrompt';
import Button from '@/components/shared/Button';
import Card from '@/components/shared/Card';
import LinkRow from '@/components/shared/LinkRow';
import Row from '@/components/shared/Row';
import { openDirections } from '@/lib/device/directions';
import { shareText } from '@/lib/device/share-text';
import { formatDate } from '@/lib/i18n/format';
import { toast } from '@/stores/feedback';
import CancelTicket from './CancelTicket';

export default function TicketActions({ ticket }: { ticket: Reservation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, shop, item, status, quantity, code, pickupAt, pickupDay } = ticket;

  function callShop(): void {
    const number = shop.phone.normalize('NFKC').replace(/[^\d+]/g, '');
    openURL(`tel:${number}`).catch(() => toast(t('handover.cannotCall'), { tone: 'error' }));
  }

  function sendCode(): void {
    const when = `${formatDate(`${pickupDay}T12:00:00+09:00`)} ${timeOnPickupDay(pickupAt, pickupDay)}`;
    const facts = { shop: shop.name, address: shop.address, item: item.name, quantity, when, code };
    shareText(t('handover.sentCode', facts)).catch(() =>
      toast(t('handover.cannotSend'), { tone: 'error' }),
    );
  }

  return (
    <>
      {status === 'held' && (
        <Button
          variant="pay"
          label={t('handover.toPayment')}
          onPress={() => navigation.navigate('Payment', { reservationId: id })}
        />
      )}
      {status === 'paid' && (
        <>
          <Button
            icon="directions-walk"
            label={t('common.directions')}
            onPress={() => void openDirections(shop)}
          />
          <CancelTicket ticket={ticket} />
        </>
      )}
      {status === 'collected' && (
        <>
          <ReviewPrompt reservation={ticket} />
          <RescueSavings reservation={ticket} />
        </>
      )}
      <Card>
        <LinkRow
          icon="storefront"
          label={shop.name}
          hint={shop.address}
          onPress={() => navigation.navigate('ShopDetail', { shopId: shop.id })}
        />
        <LinkRow icon="call" label={t('handover.call')} hint={shop.phone} onPress={callShop} />
        {status === 'paid' && (
          <LinkRow
            icon="send"
            label={t('handover.send')}
            hint={t('handover.sendHint')}
            onPress={sendCode}
          />
        )}
        <Row
          icon="info-outline"
          tone="crust"
          label={t('common.allergens')}
          hint={item.allergens || t('common.allergensNotStated')}
        />
      </Card>
    </>
  );
}
