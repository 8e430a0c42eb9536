import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '@/components/shared/IconButton';
import Notice from '@/components/shared/Notice';
import Sheet from '@/components/shared/Sheet';
import Text from '@/components/shared/Text';
import { useMe } from '@/lib/queries/me';
import { chooseShop, useCurrentShop } from '@/stores/current-shop';
import ChipChoice from './ChipChoice';

export default function ShopSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const names = new Map(useMe().data?.memberships.map((shop) => [shop.shopId, shop.shopName]));
  const current = useCurrentShop();
  const [isChoosing, setChoosing] = useState(false);
  const label = t('shops.switcher.label');
  if (!current) return null;
  return (
    <View className="shrink gap-2">
      <View className="flex-row items-center gap-2">
        <Text variant="section" numberOfLines={2} className="flex-1">
          {current.shopName}
        </Text>
        {names.size > 1 && (
          <IconButton icon="swap-horiz" label={label} onPress={() => setChoosing(true)} />
        )}
      </View>
      <Sheet visible={isChoosing} title={current.shopName} onClose={() => setChoosing(false)}>
        <ChipChoice
          label={label}
          options={[...names.keys()]}
          nameOf={(id) => names.get(id) ?? ''}
          value={current.shopId}
          onChange={(shopId) => {
            setChoosing(false);
            chooseShop(shopId);
          }}
        />
      </Sheet>
      {current.shopStatus !== 'active' && (
        <Notice tone="crust" message={t(`shops.switcher.${current.shopStatus}`)} />
      )}
    </View>
  );
}
