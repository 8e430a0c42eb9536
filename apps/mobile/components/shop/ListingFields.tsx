import { CATEGORIES, SURPLUS_REASONS } from '@food-rescue/core/rules/listings';
import { readWholeNumber } from '@food-rescue/core/rules/text';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/shared/Card';
import ControlledField from '@/components/shared/ControlledField';
import Notice from '@/components/shared/Notice';
import Text from '@/components/shared/Text';
import { describeProblem } from '@/lib/i18n/errors';
import { formatYen } from '@/lib/i18n/format';
import type { ListingEntries } from '@/lib/listing-entries';
import { useServerConfig } from '@/lib/queries/me';
import ChipChoice from './ChipChoice';
import ClockField from './ClockField';
import PhotosField from './PhotosField';

export default function ListingFields({
  control,
}: {
  control: Control<ListingEntries>;
}): ReactElement {
  const { t } = useTranslation();
  const category = useController({ control, name: 'category' }).field;
  const reason = useController({ control, name: 'reason' }).field;
  const photo = useController({ control, name: 'photoUrl' }).field;
  const day = useController({ control, name: 'day' }).field;
  const start = useController({ control, name: 'pickupStart' });
  const end = useController({ control, name: 'pickupEnd' });
  const windowProblem = (start.fieldState.error ?? end.fieldState.error)?.message;
  const price = readWholeNumber(useWatch({ control, name: 'rescuePriceYen' })) ?? 0;
  const minimum = useServerConfig().data?.minimumChargeYen ?? 0;
  return (
    <>
      <Card className="gap-4">
        <ControlledField control={control} name="name" label={t('shops.editor.name')} />
        <ChipChoice
          label={t('shops.editor.category')}
          options={CATEGORIES}
          nameOf={(option) => t(`common.category.${option}`)}
          value={category.value}
          onChange={category.onChange}
        />
        <View className="flex-row gap-3">
          <ControlledField
            control={control}
            name="originalPriceYen"
            label={t('shops.editor.originalPrice')}
            inputMode="numeric"
            className="flex-1"
          />
          <ControlledField
            control={control}
            name="rescuePriceYen"
            label={t('shops.editor.rescuePrice')}
            inputMode="numeric"
            className="flex-1"
          />
        </View>
        {price > 0 && price < minimum && (
          <Notice
            tone="crust"
            message={t('shops.editor.belowMinimum', { price: formatYen(minimum) })}
          />
        )}
        <ControlledField
          control={control}
          name="quantityTotal"
          label={t('shops.editor.quantity')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <ControlledField
          control={control}
          name="allergens"
          label={t('common.allergens')}
          hint={t('shops.editor.allergensHint')}
        />
      </Card>
      <Card title={t('shops.editor.pickup')} className="gap-4">
        <View className="flex-row">
          <ClockField
            mode="date"
            label={t('shops.editor.day')}
            value={day.value}
            onChange={day.onChange}
          />
        </View>
        <View className="flex-row gap-3">
          <ClockField
            mode="time"
            label={t('shops.editor.start')}
            value={start.field.value}
            onChange={start.field.onChange}
          />
          <ClockField
            mode="time"
            label={t('shops.editor.end')}
            value={end.field.value}
            onChange={end.field.onChange}
          />
        </View>
        {end.field.value === '00:00' && <Text variant="caption">{t('shops.editor.midnight')}</Text>}
        {windowProblem ? (
          <Text variant="caption" color="danger" role="alert">
            {describeProblem(windowProblem)}
          </Text>
        ) : null}
      </Card>
      <Card title={t('shops.editor.more')} className="gap-4">
        <PhotosField
          most={1}
          urls={photo.value ? [photo.value] : []}
          onChange={([url]) => photo.onChange(url ?? null)}
        />
        <ControlledField
          control={control}
          name="description"
          label={t('shops.editor.description')}
          multiline
        />
        <ControlledField
          control={control}
          name="weightGrams"
          label={t('shops.editor.weight')}
          inputMode="numeric"
        />
        <ChipChoice
          label={t('shops.editor.reason')}
          options={SURPLUS_REASONS}
          nameOf={(option) => t(`shops.reason.${option}`)}
          value={reason.value}
          onChange={(option) => reason.onChange(option === reason.value ? null : option)}
        />
      </Card>
    </>
  );
}
