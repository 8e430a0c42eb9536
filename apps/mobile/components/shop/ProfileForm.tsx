import { shopInput, type Shop } from '@food-rescue/core/contract/shops';
import type { Point } from '@food-rescue/core/rules/distance';
import { MOST_SHOP_PHOTOS } from '@food-rescue/core/rules/photos';
import { SHOP_TYPES } from '@food-rescue/core/rules/shops';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import PinPicker from '@/components/map/PinPicker';
import Button from '@/components/shared/Button';
import Card from '@/components/shared/Card';
import ControlledField from '@/components/shared/ControlledField';
import ErrorNotice from '@/components/shared/ErrorNotice';
import Screen from '@/components/shared/Screen';
import { showFieldProblems } from '@/lib/forms';
import { useSaveShop, type ShopBody } from '@/lib/queries/shop-editing';
import { toast } from '@/stores/feedback';
import ChipChoice from './ChipChoice';
import HoursField from './HoursField';
import PhotosField, { ADDING_PHOTO } from './PhotosField';
import { useFormExit } from './use-form-exit';

const BLANK: ShopBody = {
  name: '',
  type: 'bakery',
  phone: '',
  address: '',
  hours: [],
  photoUrls: [],
};

export default function ProfileForm({ shop }: { shop?: Shop }): ReactElement {
  const { t } = useTranslation();
  const { name, type, phone, address, sellerName, representative, hours, photoUrls } =
    shop ?? BLANK;
  const { control, handleSubmit, setError, formState } = useForm<ShopBody>({
    defaultValues: { name, type, phone, address, sellerName, representative, hours, photoUrls },
    resolver: zodResolver(shopInput),
  });
  const [pin, setPin] = useState<Point | null>(shop ? { lat: shop.lat, lng: shop.lng } : null);
  const kind = useController({ control, name: 'type' }).field;
  const openings = useController({ control, name: 'hours' }).field;
  const photos = useController({ control, name: 'photoUrls' }).field;
  const typedAddress = useWatch({ control, name: 'address' });
  const saving = useSaveShop(shop?.id);
  const isAddingPhoto = useIsMutating({ mutationKey: ADDING_PHOTO }) > 0;
  useFormExit(formState.isDirty, saving.isSuccess);
  const save = handleSubmit((entries) =>
    saving.mutate(
      { ...entries, lat: pin?.lat, lng: pin?.lng },
      {
        onSuccess: () => toast(t('shops.form.saved')),
        onError: (error) => showFieldProblems(error, setError),
      },
    ),
  );
  return (
    <Screen
      title={t(shop ? 'shops.form.edit' : 'shops.form.new')}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button
            label={t(shop ? 'common.save' : 'shops.form.register')}
            busy={saving.isPending}
            disabled={isAddingPhoto || saving.isSuccess}
            onPress={() => void save()}
          />
        </>
      }
    >
      <Card className="gap-4">
        <ControlledField control={control} name="name" label={t('shops.form.name')} />
        <ChipChoice
          label={t('shops.form.type')}
          options={SHOP_TYPES}
          nameOf={(option) => t(`common.shopType.${option}`)}
          value={kind.value}
          onChange={kind.onChange}
        />
        <ControlledField
          control={control}
          name="phone"
          label={t('shops.form.phone')}
          inputMode="tel"
        />
        <ControlledField control={control} name="address" label={t('shops.form.address')} />
        <PinPicker address={typedAddress} pin={pin} onChange={setPin} />
      </Card>
      <Card title={t('shops.seller.title')} className="gap-4">
        <ControlledField
          control={control}
          name="sellerName"
          label={t('shops.seller.name')}
          hint={t('shops.seller.hint')}
        />
        <ControlledField
          control={control}
          name="representative"
          label={t('shops.seller.representative')}
        />
      </Card>
      <Card title={t('shops.form.hours')} className="gap-2">
        <HoursField hours={openings.value ?? []} onChange={openings.onChange} />
      </Card>
      <Card title={t('shops.form.photos')} className="gap-2">
        <PhotosField most={MOST_SHOP_PHOTOS} urls={photos.value ?? []} onChange={photos.onChange} />
      </Card>
    </Screen>
  );
}
