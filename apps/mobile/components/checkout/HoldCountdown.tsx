import { HOLD_MS } from '@food-rescue/core/rules/reservations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/shared/Icon';
import Text from '@/components/shared/Text';
import { formatCountdown } from '@/lib/i18n/format';

export default function HoldCountdown({ leftMs }: { leftMs: number }): ReactElement {
  const { t } = useTranslation();
  const left = Math.max(0, Math.min(HOLD_MS, leftMs));
  return (
    <View className="mx-4 mb-1 overflow-hidden rounded-control bg-crust-wash">
      <View accessible role="timer" className="flex-row items-center gap-2 px-3.5 py-2">
        <Icon name="hourglass-top" color="crust" />
        <Text variant="label" color="crust" className="flex-1">
          {t(left > 0 ? 'rescuing.payment.heldFor' : 'rescuing.payment.endedTitle')}
        </Text>
        <Text variant="section" color="crust" style={{ fontVariant: ['tabular-nums'] }}>
          {formatCountdown(left)}
        </Text>
      </View>
      <View className="h-1 bg-crust-bright" style={{ width: `${(100 * left) / HOLD_MS}%` }} />
    </View>
  );
}
