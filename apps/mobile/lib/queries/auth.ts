import type { SignedIn } from '@food-rescue/core/contract/accounts';
import { call } from '@/lib/api/client';
import { useLanguage } from '@/stores/language';
import { startSession } from '@/stores/session';

function begin({ token, user }: SignedIn): Promise<void> {
  return startSession({ token, userId: user.id });
}

export async function signIn(body: { email: string; password: string }): Promise<void> {
  await begin(await call('POST /auth/sign-in', { body }));
}

export async function signUp(details: {
  email: string;
  password: string;
  displayName: string;
}): Promise<void> {
  const { language } = useLanguage.getState();
  await begin(await call('POST /auth/sign-up', { body: { ...details, language } }));
}

export async function requestSignInLink(email: string): Promise<void> {
  const { language } = useLanguage.getState();
  await call('POST /auth/request-link', { body: { email, language } });
}

export async function spendSignInLink(token: string): Promise<void> {
  await begin(await call('POST /auth/verify-link', { body: { token } }));
}
