import { t } from 'i18next';
import { isApiError } from '@/lib/api/errors';
import { serverNow } from '@/lib/clock';
import { describeError } from '@/lib/i18n/errors';
import { formatMoment } from '@/lib/i18n/format';

/** The error's words, with when and by whom if it was already collected. */
export function describeRefusal(error: unknown): string {
  const words = describeError(error);
  const { collectedAt, collectedBy: name } = isApiError(error) ? error.details : {};
  if (typeof collectedAt !== 'string') return words;
  const when = formatMoment(collectedAt, serverNow());
  return `${words}\n${name ? t('counter.collectedBy', { when, name }) : t('counter.collectedAt', { when })}`;
}
