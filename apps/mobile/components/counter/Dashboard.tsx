import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '@/components/shared/Button';
import Card from '@/components/shared/Card';
import LinkRow from '@/components/shared/LinkRow';
import OutdatedNotice from '@/components/shared/OutdatedNotice';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import ShopListings from '@/components/shop/ShopListings';
import ShopSwitcher from '@/components/shop/ShopSwitcher';
import { keys } from '@/lib/queries/keys';
import { useOrders } from '@/lib/queries/orders';
import OfflineHandovers from './OfflineHandovers';
import OrderSlots from './OrderSlots';

export default function Dashboard({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const client = useQueryClient();
  const orders = useOrders(shopId);
  return (
    <Screen
      title={t('counter.shop')}
      onRefresh={() => client.invalidateQueries({ queryKey: keys.shop(shopId) })}
    >
      <ShopSwitcher />
      <OutdatedNotice query={orders} />
      <OfflineHandovers />
      <Button
        label={t('counter.open')}
        icon="qr-code-scanner"
        onPress={() => navigate('Counter', { shopId })}
      />
      <Button
        label={t('counter.newListing')}
        icon="add"
        variant="secondary"
        onPress={() => navigate('ListingEditor', { shopId })}
      />
      <QueryView query={orders}>
        {(items) => <OrderSlots shopId={shopId} orders={items} />}
      </QueryView>
      <ShopListings shopId={shopId} />
      <Card>
        <LinkRow
          icon="star"
          label={t('counter.reputation')}
          onPress={() => navigate('Reputation', { shopId })}
        />
        <LinkRow
          icon="storefront"
          label={t('counter.profile')}
          onPress={() => navigate('ShopForm', { shopId })}
        />
      </Card>
    </Screen>
  );
}
