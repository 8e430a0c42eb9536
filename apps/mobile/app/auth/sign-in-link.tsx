import type { ReactElement } from 'react';
import Screen from '@/components/shared/Screen';

export default function SignInLinkScreen(): ReactElement {
  return <Screen title="SignInLink">{null}</Screen>;
}
