import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/shared/Button';
import EmptyState from '@/components/shared/EmptyState';
import Notice from '@/components/shared/Notice';
import { useServerConfig } from '@/lib/queries/me';

interface Props {
  email: string;
  onBack: () => void;
}

export default function LinkSent({ email, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const isDemo = useServerConfig().data?.mode === 'demo';
  return (
    <>
      <EmptyState
        icon="mark-email-read"
        title={t('rescuing.auth.sentTitle')}
        hint={t('rescuing.auth.sentHint', { email })}
      />
      {isDemo && <Notice tone="neutral" message={t('rescuing.auth.sentInDemo')} />}
      <Button variant="outline" label={t('rescuing.auth.backToSignIn')} onPress={onBack} />
    </>
  );
}
