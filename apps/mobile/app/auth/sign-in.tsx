import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function SignInScreen(): ReactElement {
  return <Screen title="SignIn">{null}</Screen>;
}
