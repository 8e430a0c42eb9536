import type { Message } from '@food-rescue/core/contract/messages';
import { t } from 'i18next';
import { accountStore } from '@/stores/account-store';
import { toast } from '@/stores/feedback';
import { alertFor } from './alert';
import { openAlert, showAlert } from './device/alerts';

const useShown = accountStore<{ ids: string[] }>('shown-messages', { ids: [] });

/** Shows each message once on this device, as a notification or else inside the app. */
export async function showMessages(newestFirst: Message[]): Promise<void> {
  await useShown.loaded();
  const shown = useShown.getState().ids;
  const unseen = newestFirst.filter(({ id, stale }) => !stale && !shown.includes(id));
  if (unseen.length === 0) return;
  useShown.setState({ ids: newestFirst.map(({ id }) => id) });
  for (const alert of unseen.reverse().map(alertFor)) {
    if (await showAlert(alert).catch(() => false)) continue;
    toast(t('account.messages.fromShop', { shop: alert.title, text: alert.body }), {
      onPress: () => openAlert(alert.path),
    });
  }
  await useShown.saved();
}
