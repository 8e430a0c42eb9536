import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/stores/feedback';

/** Asks before unsaved entries are lost, and goes to the Shop tab once the form is done. */
export function useFormExit(isDirty: boolean, isDone: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(isDirty && !isDone, ({ data }) => {
    void confirm({
      title: t('shops.discard.title'),
      confirmLabel: t('shops.discard.confirm'),
      cancelLabel: t('shops.discard.keep'),
      destructive: true,
    }).then((confirmed) => confirmed && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (!isDone) return;
    // The navigator must first learn that leaving is allowed, and of a first shop's tab.
    const leaving = setTimeout(() =>
      navigation.navigate('Tabs', { screen: 'Shop' }, { pop: true }),
    );
    return () => clearTimeout(leaving);
  }, [isDone, navigation]);
}
