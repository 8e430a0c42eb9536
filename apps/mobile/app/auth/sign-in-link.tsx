import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AuthFrame from '@/components/auth/AuthFrame';
import Button from '@/components/shared/Button';
import ErrorNotice from '@/components/shared/ErrorNotice';
import Text from '@/components/shared/Text';
import { ApiError } from '@/lib/api/errors';
import { spendSignInLink } from '@/lib/queries/auth';
import { navigationRef } from '@/navigation/root-ref';
import type { ScreenProps } from '@/navigation/routes';

function leave(): void {
  if (navigationRef.getCurrentRoute()?.name === 'SignInLink') navigationRef.goBack();
}

/** The link is spent by a tap, so a mail scanner that only opens it spends nothing. */
export default function SignInLinkScreen({ route }: ScreenProps<'SignInLink'>): ReactElement {
  const { t } = useTranslation();
  const token = route.params?.token;
  const spend = useMutation({
    mutationFn: () =>
      token ? spendSignInLink(token) : Promise.reject(new ApiError('link_invalid')),
    onSuccess: leave,
  });
  return (
    <AuthFrame>
      <Text variant="section">{t('rescuing.auth.linkTitle')}</Text>
      <Text>{t('rescuing.auth.linkBody')}</Text>
      <ErrorNotice error={spend.error} />
      <Button
        label={t('rescuing.auth.signIn')}
        busy={spend.isPending}
        onPress={() => spend.mutate()}
      />
      <Button variant="quiet" size="small" label={t('common.back')} onPress={leave} />
    </AuthFrame>
  );
}
