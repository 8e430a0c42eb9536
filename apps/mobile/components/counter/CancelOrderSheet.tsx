import type { Order } from '@food-rescue/core/contract/counter';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/shared/Button';
import ErrorNotice from '@/components/shared/ErrorNotice';
import Field from '@/components/shared/Field';
import Sheet from '@/components/shared/Sheet';
import Text from '@/components/shared/Text';
import { formatYen } from '@/lib/i18n/format';
import { useCancelOrder } from '@/lib/queries/orders';

interface Props {
  shopId: string;
  order: Order;
  visible: boolean;
  onClose: () => void;
}

export default function CancelOrderSheet({ shopId, order, visible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const cancel = useCancelOrder(shopId, order.id);
  return (
    <Sheet
      visible={visible}
      title={t('counter.cancelTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('counter.cancelConfirm')}
          variant="danger"
          busy={cancel.isPending}
          disabled={reason.trim() === ''}
          onPress={() => cancel.mutate(reason, { onSuccess: onClose })}
        />
      }
    >
      <Text variant="heading">
        {t('counter.line', { itemName: order.itemName, quantity: order.quantity })}
      </Text>
      <Field
        label={t('counter.cancelReason')}
        hint={t('counter.cancelHint', { yen: formatYen(order.amountYen) })}
        value={reason}
        onChangeText={setReason}
        maxLength={200}
      />
      <ErrorNotice error={cancel.error} />
    </Sheet>
  );
}
