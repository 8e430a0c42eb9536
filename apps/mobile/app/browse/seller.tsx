import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '@/components/shared/Card';
import FactRow from '@/components/shared/FactRow';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import Text from '@/components/shared/Text';
import { useShopProfile } from '@/lib/queries/shop-editing';
import type { ScreenProps } from '@/navigation/routes';

/** What Japan's mail-order law asks a seller to show. */
export default function SellerScreen({ route }: ScreenProps<'Seller'>): ReactElement {
  const { t } = useTranslation();
  const query = useShopProfile(route.params.shopId);
  const notStated = t('shops.seller.notStated');
  return (
    <Screen title={t('shops.seller.title')}>
      <QueryView query={query}>
        {(shop) => (
          <>
            <Card title={shop.name} className="gap-2">
              <FactRow label={t('shops.seller.name')} value={shop.sellerName || notStated} />
              <FactRow
                label={t('shops.seller.representative')}
                value={shop.representative || notStated}
              />
              <FactRow label={t('shops.form.address')} value={shop.address} />
              <FactRow label={t('shops.form.phone')} value={shop.phone} />
            </Card>
            <Card title={t('shops.seller.terms')} className="gap-2">
              <Text>{t('shops.seller.price')}</Text>
              <Text>{t('shops.seller.delivery')}</Text>
              <Text>{t('shops.seller.cancelling')}</Text>
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
