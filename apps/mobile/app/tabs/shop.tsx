import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Dashboard from '@/components/counter/Dashboard';
import EmptyState from '@/components/shared/EmptyState';
import Screen from '@/components/shared/Screen';
import { useCurrentShop } from '@/stores/current-shop';

export default function ShopScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const shop = useCurrentShop();
  if (shop) return <Dashboard key={shop.shopId} shopId={shop.shopId} />;
  return (
    <Screen title={t('counter.shop')}>
      <EmptyState
        icon="storefront"
        title={t('counter.noShop')}
        action={{ label: t('counter.register'), onPress: () => navigate('ShopForm') }}
      />
    </Screen>
  );
}
