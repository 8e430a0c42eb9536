import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import LocationChoice from '@/components/browse/LocationChoice';
import Screen from '@/components/shared/Screen';
import type { ScreenProps } from '@/navigation/routes';

export default function LocationPromptScreen({
  navigation,
}: ScreenProps<'LocationPrompt'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('rescuing.location.change')}>
      <LocationChoice typing onChosen={() => navigation.goBack()} />
    </Screen>
  );
}
