import { linkRequestInput, signInInput, signUpInput } from '@food-rescue/core/contract/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '@/components/shared/Button';
import ControlledField from '@/components/shared/ControlledField';
import ErrorNotice from '@/components/shared/ErrorNotice';
import IconButton from '@/components/shared/IconButton';
import Segmented from '@/components/shared/Segmented';
import { showFieldProblems } from '@/lib/forms';
import { requestSignInLink, signIn, signUp } from '@/lib/queries/auth';
import LinkSent from './LinkSent';

interface Entries {
  displayName: string;
  email: string;
  password: string;
}

const WAYS = {
  signIn: { schema: signInInput, send: signIn },
  signUp: { schema: signUpInput, send: signUp },
  link: { schema: linkRequestInput, send: ({ email }: Entries) => requestSignInLink(email) },
};
type Way = keyof typeof WAYS;

/** One form for the three ways in, so that changing between them keeps what was typed. */
export default function AuthForm(): ReactElement {
  const { t } = useTranslation();
  const [way, setWay] = useState<Way>('signIn');
  const [revealed, setRevealed] = useState(false);
  const { control, handleSubmit, setError, clearErrors, setFocus } = useForm<Entries>({
    defaultValues: { displayName: '', email: '', password: '' },
    // Each way's schema checks only the fields that it shows.
    resolver: zodResolver(WAYS[way].schema) as unknown as Resolver<Entries>,
  });
  const attempt = useMutation({
    mutationFn: (entries: Entries) => WAYS[way].send(entries),
    onError: (error) => showFieldProblems(error, setError),
  });
  const submit = handleSubmit((entries) => attempt.mutate(entries));

  function changeWay(next: Way): void {
    attempt.reset();
    clearErrors();
    setWay(next);
  }

  if (way === 'link' && attempt.isSuccess) {
    return <LinkSent email={attempt.variables.email} onBack={() => changeWay('signIn')} />;
  }
  return (
    <>
      <Segmented
        label={t('rescuing.auth.ways')}
        value={way === 'signUp' ? 'signUp' : 'signIn'}
        onChange={changeWay}
        options={[
          { value: 'signIn', label: t('rescuing.auth.returning') },
          { value: 'signUp', label: t('rescuing.auth.newHere') },
        ]}
      />
      {way === 'signUp' && (
        <ControlledField
          control={control}
          name="displayName"
          label={t('rescuing.auth.name')}
          autoComplete="nickname"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('email')}
        />
      )}
      <ControlledField
        control={control}
        name="email"
        label={t('rescuing.auth.email')}
        hint={way === 'link' ? t('rescuing.auth.linkHint') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={way === 'link' ? 'send' : 'next'}
        onSubmitEditing={() => (way === 'link' ? void submit() : setFocus('password'))}
      />
      {way !== 'link' && (
        <ControlledField
          control={control}
          name="password"
          label={t('rescuing.auth.password')}
          placeholder={way === 'signUp' ? t('rescuing.auth.passwordHint') : undefined}
          secureTextEntry={!revealed}
          autoComplete={way === 'signUp' ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
          trailing={
            <IconButton
              icon={revealed ? 'visibility-off' : 'visibility'}
              color="muted"
              label={t(revealed ? 'rescuing.auth.hide' : 'rescuing.auth.show')}
              onPress={() => setRevealed(!revealed)}
            />
          }
        />
      )}
      <ErrorNotice error={attempt.error} />
      <Button
        label={t(`rescuing.auth.${way}`)}
        busy={attempt.isPending}
        onPress={submit}
        className="mt-1"
      />
      {way !== 'signUp' && (
        <Button
          variant="quiet"
          size="small"
          label={t(way === 'link' ? 'rescuing.auth.usePassword' : 'rescuing.auth.useLink')}
          onPress={() => changeWay(way === 'link' ? 'signIn' : 'link')}
          className="-my-1"
        />
      )}
    </>
  );
}
