import { t } from 'i18next';
import { useEffect } from 'react';
import { Alert } from 'react-native';
import { useFeedback } from '@/stores/feedback';

/** Phones ask with the system's own dialog, which also shows above an open sheet. */
export default function ConfirmHost(): null {
  const question = useFeedback((state) => state.question);
  useEffect(() => {
    if (!question) return;
    const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? t('common.cancel'), style: 'cancel', onPress: () => answer(false) },
        {
          text: confirmLabel,
          style: destructive ? 'destructive' : 'default',
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  }, [question]);
  return null;
}
