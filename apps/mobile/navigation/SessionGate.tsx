import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { lazyScreen } from './lazy-screens';

const SignInScreen = lazyScreen(() => import('@/app/auth/sign-in'));

/**
 * Shows sign-in in place of a screen until there is a session, so a link is followed afterwards.
 * A screen under a linked one is not built until it is first shown.
 */
export default function SessionGate({
  signedIn,
  children,
}: {
  signedIn: boolean;
  children: ReactNode;
}): ReactNode {
  const focused = useIsFocused();
  const [shown, setShown] = useState(focused);
  if (focused && !shown) setShown(true);
  if (signedIn) return shown ? children : null;
  return focused ? <SignInScreen /> : null;
}
