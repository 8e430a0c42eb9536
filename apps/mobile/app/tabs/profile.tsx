import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NameAndPassword from '@/components/account/NameAndPassword';
import SettingsCard from '@/components/account/SettingsCard';
import Card from '@/components/shared/Card';
import LinkRow from '@/components/shared/LinkRow';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import { signOut, useMe } from '@/lib/queries/me';
import { deleteAccount } from '@/lib/queries/profile';
import { toastError } from '@/lib/toast-error';
import { confirm, toast } from '@/stores/feedback';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMe();

  function ask(action: 'signOut' | 'delete'): Promise<boolean> {
    return confirm({
      title: t(`account.profile.${action}Question`),
      message: t(`account.profile.${action}Hint`),
      confirmLabel: t(`account.profile.${action}`),
      destructive: action === 'delete',
    });
  }

  async function leave(): Promise<void> {
    if (await ask('signOut')) await signOut();
  }

  async function confirmDeletion(): Promise<void> {
    if (!(await ask('delete'))) return;
    await deleteAccount();
    toast(t('account.profile.deleted'));
  }

  return (
    <Screen title={t('common.tabs.Profile')} onRefresh={query.refetch}>
      <QueryView query={query}>{(me) => <NameAndPassword me={me} />}</QueryView>
      <Card className="px-4 py-1">
        <LinkRow
          icon="eco"
          label={t('account.profile.impact')}
          onPress={() => navigation.navigate('MyImpact')}
        />
        <LinkRow
          icon="storefront"
          label={t('account.profile.registerShop')}
          onPress={() => navigation.navigate('ShopForm', {})}
        />
      </Card>
      <SettingsCard />
      <Card className="px-4 py-1">
        <LinkRow
          icon="info-outline"
          label={t('account.profile.credits')}
          onPress={() => navigation.navigate('Credits')}
        />
        <LinkRow icon="logout" label={t('account.profile.signOut')} onPress={() => void leave()} />
        <LinkRow
          icon="delete-outline"
          tone="danger"
          label={t('account.profile.delete')}
          onPress={() => void confirmDeletion().catch(toastError)}
        />
      </Card>
    </Screen>
  );
}
