import type { Order } from '@food-rescue/core/contract/counter';
import { MINUTE_MS } from '@food-rescue/core/rules/japan-time';
import { canMarkNoShow } from '@food-rescue/core/rules/reservations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/shared/Card';
import Text from '@/components/shared/Text';
import { useNow } from '@/lib/clock';
import { formatPickup } from '@/lib/i18n/format';
import { useOfflineHandovers } from '@/stores/offline-handovers';
import OrderRow from './OrderRow';

function grouped(orders: Order[], keyOf: (order: Order) => string): [string, Order[]][] {
  const groups = new Map<string, Order[]>();
  for (const order of orders) groups.set(keyOf(order), [...(groups.get(keyOf(order)) ?? []), order]);
  return [...groups];
}

interface Props {
  shopId: string;
  orders: Order[];
}

/** What to pack next, then the reservations of each slot. */
export default function OrderSlots({ shopId, orders: known }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const offline = useOfflineHandovers(({ items }) => items);
  const orders = known.map(
    (order): Order =>
      offline.some(({ orderId, conflict }) => orderId === order.id && !conflict)
        ? { ...order, status: 'collected' }
        : order,
  );
  const expected = orders.filter(
    ({ status, pickupAt }) => status === 'paid' && !canMarkNoShow(pickupAt, now),
  );
  const slotOf = (order: Order): string => formatPickup(order, now);
  const [next] = grouped(expected, slotOf);
  return (
    <>
      {next && (
        <View className="gap-1 rounded-card bg-leaf-night p-4">
          <Text variant="label" color="leaf-light">
            {t('counter.packNext', { when: next[0] })}
          </Text>
          {grouped(next[1], (order) => order.itemName).map(([itemName, same]) => (
            <Text key={itemName} variant="section" color="white">
              {t('counter.line', {
                itemName,
                quantity: same.reduce((sum, order) => sum + order.quantity, 0),
              })}
            </Text>
          ))}
        </View>
      )}
      <Text variant="section" role="heading" aria-level={2}>
        {t('counter.orders')}
      </Text>
      {orders.length === 0 && <Text>{t('counter.noOrders')}</Text>}
      {grouped(orders, slotOf).map(([slot, inSlot]) => (
        <Card key={slot} title={slot}>
          {inSlot.map((order) => (
            <OrderRow key={order.id} shopId={shopId} order={order} now={now} />
          ))}
        </Card>
      ))}
    </>
  );
}
