import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Notice from '@/components/shared/Notice';
import Text from '@/components/shared/Text';
import { useMe } from '@/lib/queries/me';
import { chooseShop, useCurrentShop } from '@/stores/current-shop';
import ChipChoice from './ChipChoice';

export default function ShopSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const names = new Map(useMe().data?.memberships.map((shop) => [shop.shopId, shop.shopName]));
  const current = useCurrentShop();
  if (!current) return null;
  return (
    <View className="shrink gap-2">
      <Text variant="title" numberOfLines={2}>
        {current.shopName}
      </Text>
      {names.size > 1 && (
        <ChipChoice
          label={t('shops.switcher.label')}
          options={[...names.keys()]}
          nameOf={(id) => names.get(id) ?? ''}
          value={current.shopId}
          onChange={chooseShop}
        />
      )}
      {current.shopStatus !== 'active' && (
        <Notice tone="crust" message={t(`shops.switcher.${current.shopStatus}`)} />
      )}
    </View>
  );
}
