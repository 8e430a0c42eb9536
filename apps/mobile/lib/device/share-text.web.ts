import { t } from 'i18next';
import { toast } from '@/stores/feedback';

/** Opens the browser's share sheet, or copies the text where there is none. */
export async function shareText(text: string): Promise<void> {
  if (navigator.share) {
    return navigator.share({ text }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
  }
  await navigator.clipboard.writeText(text);
  toast(t('handover.copied'));
}
