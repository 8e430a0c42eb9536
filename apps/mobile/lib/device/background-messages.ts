import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { fetchMessages } from '@/lib/queries/messages';
import { showMessages } from '@/lib/show-messages';
import { restoreLanguage } from '@/stores/language';
import { currentUserId, restoreSession } from '@/stores/session';
import { alertPermission } from './alerts';

const TASK = 'fetch-messages';
const LEAST_MINUTES_BETWEEN = 15;

// The system may start the app for this alone, with no screen and nothing restored.
defineTask(TASK, async () => {
  if (!currentUserId()) await Promise.all([restoreSession(), restoreLanguage()]);
  if (currentUserId() && (await alertPermission()) === 'granted') {
    await showMessages(await fetchMessages());
  }
  return BackgroundTaskResult.Success;
});

export function fetchMessagesInBackground(): void {
  void registerTaskAsync(TASK, { minimumInterval: LEAST_MINUTES_BETWEEN });
}
