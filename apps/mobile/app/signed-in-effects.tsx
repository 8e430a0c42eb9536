import { useEffect, type ReactElement } from 'react';
import MessageEffects from '@/components/account/MessageEffects';
import CounterEffects from '@/components/counter/CounterEffects';
import TicketEffects from '@/components/ticket/TicketEffects';
import { prepareOfflineStart } from '@/lib/device/offline-start';
import { useLiveConnection } from '@/lib/queries/live';

/** What runs for as long as someone is signed in, whichever screen is open. */
export default function SignedInEffects({ token }: { token: string }): ReactElement {
  useEffect(prepareOfflineStart, []);
  useLiveConnection(token);
  return (
    <>
      <TicketEffects />
      <CounterEffects />
      <MessageEffects />
    </>
  );
}
