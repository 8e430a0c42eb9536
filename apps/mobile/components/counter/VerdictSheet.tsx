import { minutesLate } from '@food-rescue/core/rules/counter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/shared/Button';
import Icon from '@/components/shared/Icon';
import Notice from '@/components/shared/Notice';
import Sheet from '@/components/shared/Sheet';
import Text from '@/components/shared/Text';
import { serverNow } from '@/lib/clock';
import { formatPickup } from '@/lib/i18n/format';
import { colors } from '@/theme/tokens';
import { tones } from '@/theme/tones';
import type { Verdict } from '@/lib/queries/check-ticket';
import { describeRefusal } from './describe-refusal';

const LOOKS = {
  handOver: { icon: 'check-circle', tone: tones.leaf },
  anotherDay: { icon: 'event', tone: tones.crust },
  refused: { icon: 'block', tone: tones.danger },
  unchecked: { icon: 'cloud-off', tone: tones.neutral },
} as const;

interface Props {
  verdict: Verdict;
  onAgain: (confirm: boolean) => void;
  onClose: () => void;
}

export default function VerdictSheet({ verdict, onAgain, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind } = verdict;
  const { icon, tone } = LOOKS[kind];
  const timing = (minutes: number): string =>
    minutes === 0
      ? t('counter.onTime')
      : t(minutes < 0 ? 'counter.early' : 'counter.late', { minutes: Math.abs(minutes) });
  const canAskAgain = kind === 'anotherDay' || kind === 'unchecked';
  return (
    <Sheet
      visible
      title={t(`counter.${kind}`)}
      onClose={onClose}
      footer={
        <>
          {canAskAgain && (
            <Button
              label={t(kind === 'anotherDay' ? 'counter.confirmHandOver' : 'counter.retry')}
              onPress={() => onAgain(kind === 'anotherDay')}
            />
          )}
          <Button
            label={t('counter.next')}
            variant={canAskAgain ? 'outline' : 'primary'}
            onPress={onClose}
          />
        </>
      }
    >
      <View
        role="alert"
        className="items-center gap-3 rounded-card p-6"
        style={{ backgroundColor: colors[tone.wash] }}
      >
        <Icon name={icon} size={72} color={tone.text} />
        {'food' in verdict ? (
          <>
            <Text variant="display" className="text-center">
              {t('counter.line', {
                itemName: verdict.food.itemName,
                quantity: verdict.food.quantity,
              })}
            </Text>
            {kind === 'handOver' && (
              <Text variant="title" color={tone.text}>
                {timing(minutesLate(verdict.food.pickupAt, verdict.at))}
              </Text>
            )}
            <Text variant="heading" color="body">
              {t('counter.pickup', { when: formatPickup(verdict.food, serverNow()) })}
            </Text>
          </>
        ) : (
          <Text variant="section" className="text-center">
            {verdict.kind === 'refused' ? describeRefusal(verdict.error) : t('counter.cannotCheck')}
          </Text>
        )}
      </View>
      {kind === 'handOver' && verdict.provisional && (
        <Notice tone="crust" icon="cloud-off" message={t('counter.provisional')} />
      )}
    </Sheet>
  );
}
