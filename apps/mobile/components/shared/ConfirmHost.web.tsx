import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/stores/feedback';
import Button from './Button';
import Sheet from './Sheet';
import Text from './Text';

export default function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useFeedback((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <Sheet visible title={title} onClose={() => answer(false)}>
      {message ? <Text>{message}</Text> : null}
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => answer(true)}
      />
      <Button
        variant="outline"
        label={cancelLabel ?? t('common.cancel')}
        onPress={() => answer(false)}
        className="-mt-2"
      />
    </Sheet>
  );
}
