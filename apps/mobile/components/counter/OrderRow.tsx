import type { Order } from '@food-rescue/core/contract/counter';
import { canMarkNoShow } from '@food-rescue/core/rules/reservations';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/shared/Button';
import ErrorNotice from '@/components/shared/ErrorNotice';
import IconButton from '@/components/shared/IconButton';
import Pill from '@/components/shared/Pill';
import Text from '@/components/shared/Text';
import { useMarkNoShow } from '@/lib/queries/orders';
import { confirm } from '@/stores/feedback';
import CancelOrderSheet from './CancelOrderSheet';

interface Props {
  shopId: string;
  order: Order;
  now: number;
}

export default function OrderRow({ shopId, order, now }: Props): ReactElement {
  const { t } = useTranslation();
  const [isCancelling, setCancelling] = useState(false);
  const noShow = useMarkNoShow(shopId, order.id);
  const { itemName, quantity, status } = order;
  const name = order.rescuerName ?? t('counter.formerUser');
  const askNoShow = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('counter.noShowQuestion', { name }),
      message: t('counter.noShowMessage'),
      confirmLabel: t('counter.markNoShow'),
      destructive: true,
    });
    if (agreed) noShow.mutate();
  };
  const isOpen = status === 'paid';
  return (
    <View className="gap-2">
      <View className="min-h-11 flex-row items-center gap-1">
        <View className="flex-1">
          <Text variant="label">{t('counter.line', { itemName, quantity })}</Text>
          <Text variant="caption">{name}</Text>
        </View>
        <View>
          <Pill
            label={t(`counter.status.${status}`)}
            tone={isOpen ? 'crust' : status === 'collected' ? 'leaf' : 'neutral'}
          />
        </View>
        {isOpen && (
          <IconButton
            icon="more-vert"
            label={t('counter.actionsFor', { name })}
            onPress={() => setCancelling(true)}
          />
        )}
      </View>
      {isOpen && canMarkNoShow(order.pickupAt, now) && (
        <Button
          label={t('counter.markNoShow')}
          variant="outline"
          size="small"
          busy={noShow.isPending}
          onPress={() => void askNoShow()}
        />
      )}
      <ErrorNotice error={noShow.error} />
      <CancelOrderSheet
        shopId={shopId}
        order={order}
        visible={isCancelling}
        onClose={() => setCancelling(false)}
      />
    </View>
  );
}
