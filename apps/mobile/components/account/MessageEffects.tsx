import { useEffect } from 'react';
import { followAlertTaps } from '@/lib/device/alerts';
import { fetchMessagesInBackground } from '@/lib/device/background-messages';
import { useMessages } from '@/lib/queries/messages';
import { showMessages } from '@/lib/show-messages';

export default function MessageEffects(): null {
  const { data } = useMessages();
  useEffect(() => {
    if (data) void showMessages(data);
  }, [data]);
  useEffect(followAlertTaps, []);
  useEffect(fetchMessagesInBackground, []);
  return null;
}
