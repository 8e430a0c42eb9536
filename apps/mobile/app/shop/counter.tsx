import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { checkTicket, type Attempt, type Verdict } from '@/lib/queries/check-ticket';
import Keypad from '@/components/counter/Keypad';
import OfflineHandovers from '@/components/counter/OfflineHandovers';
import Scanner from '@/components/counter/Scanner';
import VerdictSheet from '@/components/counter/VerdictSheet';
import Loading from '@/components/shared/Loading';
import Notice from '@/components/shared/Notice';
import Screen from '@/components/shared/Screen';
import Segmented from '@/components/shared/Segmented';
import { useOrders } from '@/lib/queries/orders';
import type { ScreenProps } from '@/navigation/routes';
import { accountStore } from '@/stores/account-store';

const METHODS = ['keypad', 'camera'] as const;
const useMethod = accountStore<{ method: (typeof METHODS)[number] }>('counter-method', {
  method: 'keypad',
});

export default function CounterScreen({ route }: ScreenProps<'Counter'>): ReactElement {
  const { t } = useTranslation();
  const { shopId } = route.params;
  const saved = useOrders(shopId).data ?? [];
  const { method } = useMethod();
  const [hasNoCamera, setNoCamera] = useState(false);
  const check = useMutation({
    mutationFn: (attempt: Attempt) => checkTicket(shopId, attempt, saved),
  });
  const submit = (code: string): void => check.mutate({ code, nonce: randomUUID() });
  const verdict: Verdict | undefined = check.error
    ? { kind: 'refused', error: check.error }
    : check.data;
  const { variables: attempt } = check;

  return (
    <Screen title={t('counter.title')}>
      <Segmented
        label={t('counter.method')}
        options={METHODS.map((value) => ({ value, label: t(`counter.${value}`) }))}
        value={method}
        onChange={(chosen) => {
          setNoCamera(false);
          useMethod.setState({ method: chosen });
        }}
      />
      {hasNoCamera && <Notice tone="crust" icon="no-photography" message={t('counter.cameraDenied')} />}
      <OfflineHandovers />
      {method === 'camera' && (
        <Scanner
          paused={!check.isIdle}
          onCode={submit}
          onUnavailable={() => {
            setNoCamera(true);
            useMethod.setState({ method: 'keypad' });
          }}
        />
      )}
      {check.isPending ? <Loading /> : method === 'keypad' && <Keypad onCode={submit} />}
      {verdict && attempt && (
        <VerdictSheet
          verdict={verdict}
          onAgain={(confirm) => check.mutate({ ...attempt, confirm })}
          onClose={check.reset}
        />
      )}
    </Screen>
  );
}
