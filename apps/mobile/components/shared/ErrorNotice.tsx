import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/lib/i18n/errors';
import Notice from './Notice';

interface Props {
  /** Nothing is drawn while this is null. */
  error: unknown;
  onRetry?: () => void;
}

export default function ErrorNotice({ error, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="danger" message={describeError(error)} action={action} />;
}
