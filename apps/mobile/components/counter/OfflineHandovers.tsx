import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '@/components/shared/Notice';
import { ApiError } from '@/lib/api/errors';
import { serverNow } from '@/lib/clock';
import { formatMoment } from '@/lib/i18n/format';
import { forgetHandover, useOfflineHandovers } from '@/stores/offline-handovers';
import { describeRefusal } from './describe-refusal';

/** What this phone handed over offline: how many wait to be sent, and each conflict. */
export default function OfflineHandovers(): ReactElement {
  const { t } = useTranslation();
  const items = useOfflineHandovers((state) => state.items);
  const waiting = items.filter(({ conflict }) => !conflict).length;
  return (
    <>
      {waiting > 0 && (
        <Notice tone="crust" icon="cloud-off" message={t('counter.waiting', { number: waiting })} />
      )}
      {items.map(({ conflict, nonce, itemName, quantity, handedOverAt }) =>
        conflict ? (
          <Notice
            key={nonce}
            tone="danger"
            icon="error"
            message={t('counter.conflict', {
              line: t('counter.line', { itemName, quantity }),
              when: formatMoment(handedOverAt, serverNow()),
              reason: describeRefusal(new ApiError(conflict.code, conflict)),
            })}
            action={{ label: t('counter.understood'), onPress: () => forgetHandover(nonce) }}
          />
        ) : null,
      )}
    </>
  );
}
