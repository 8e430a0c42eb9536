import type { Language } from '@food-rescue/core/rules/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '@/components/shared/Card';
import LinkRow from '@/components/shared/LinkRow';
import Row from '@/components/shared/Row';
import Segmented from '@/components/shared/Segmented';
import SwitchRow from '@/components/shared/SwitchRow';
import { useMe } from '@/lib/queries/me';
import { useChangeProfile } from '@/lib/queries/profile';
import { toastError } from '@/lib/toast-error';
import { toast } from '@/stores/feedback';
import { chooseLanguage, useLanguage } from '@/stores/language';
import { clearRecentSearches } from '@/stores/recent-searches';

export default function SettingsCard(): ReactElement {
  const { t } = useTranslation();
  const me = useMe().data;
  const change = useChangeProfile();
  const chosen = useLanguage((state) => state.chosen);

  async function switchLanguage(choice: Language | 'device'): Promise<void> {
    await chooseLanguage(choice === 'device' ? null : choice);
    change.mutate({ language: useLanguage.getState().language });
  }

  return (
    <Card className="px-4 py-1">
      {me && (
        <SwitchRow
          icon="notifications"
          label={t('account.profile.alerts')}
          hint={t('account.profile.alertsHint')}
          value={me.notifyEnabled}
          disabled={change.isPending}
          onChange={(notifyEnabled) => change.mutate({ notifyEnabled }, { onError: toastError })}
        />
      )}
      <Row icon="translate" label={t('account.profile.language')} />
      <Segmented<Language | 'device'>
        label={t('account.profile.language')}
        value={chosen ?? 'device'}
        options={[
          { value: 'device', label: t('account.profile.deviceLanguage') },
          { value: 'ja', label: '日本語' },
          { value: 'en', label: 'English' },
        ]}
        onChange={(choice) => void switchLanguage(choice)}
      />
      <LinkRow
        icon="history"
        label={t('account.profile.clearSearches')}
        onPress={() => {
          clearRecentSearches();
          toast(t('account.profile.searchesCleared'));
        }}
      />
    </Card>
  );
}
