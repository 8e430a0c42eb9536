import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import ProfileForm from '@/components/shop/ProfileForm';
import { useShopProfile } from '@/lib/queries/shop-editing';
import type { ScreenProps } from '@/navigation/routes';

function SavedProfile({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useShopProfile(shopId);
  if (query.data) return <ProfileForm shop={query.data} />;
  return (
    <Screen title={t('shops.form.edit')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export default function ShopFormScreen({ route }: ScreenProps<'ShopForm'>): ReactElement {
  const shopId = route.params?.shopId;
  return shopId ? <SavedProfile shopId={shopId} /> : <ProfileForm />;
}
