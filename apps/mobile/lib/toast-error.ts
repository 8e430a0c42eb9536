import { toast } from '@/stores/feedback';
import { describeError } from './i18n/errors';

export function toastError(error: unknown): void {
  toast(describeError(error), { tone: 'error' });
}
