import { listingInput, type Listing } from '@food-rescue/core/contract/listings';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/shared/Button';
import ErrorNotice from '@/components/shared/ErrorNotice';
import Notice from '@/components/shared/Notice';
import Screen from '@/components/shared/Screen';
import { serverNow } from '@/lib/clock';
import { showFieldProblems } from '@/lib/forms';
import { bodyOf, entriesOf, newEntries, type ListingEntries } from '@/lib/listing-entries';
import { useSaveListing, useWithdrawListing } from '@/lib/queries/shop-editing';
import { confirm, toast } from '@/stores/feedback';
import ListingFields from './ListingFields';
import { ADDING_PHOTO } from './PhotosField';
import { useFormExit } from './use-form-exit';

interface Props {
  shopId: string;
  /** The listing to edit. */
  listing?: Listing;
  /** An earlier listing that a new one starts from. */
  like?: Listing;
}

// The entries and the request name their fields alike, so problems land beside the right field.
const checkBody = zodResolver(listingInput) as unknown as Resolver<ListingEntries>;
const resolver: Resolver<ListingEntries> = (entries, ...rest) =>
  checkBody(bodyOf(entries) as ListingEntries, ...rest);

export default function ListingForm({ shopId, listing, like }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues, setError, formState } = useForm<ListingEntries>({
    defaultValues: listing ? entriesOf(listing) : newEntries(serverNow(), like),
    resolver,
  });
  const saving = useSaveListing(shopId, listing?.id);
  const withdrawing = useWithdrawListing();
  const isAddingPhoto = useIsMutating({ mutationKey: ADDING_PHOTO }) > 0;
  const isDone = saving.isSuccess || withdrawing.isSuccess;
  const isPublished = listing !== undefined && listing.status !== 'draft';
  useFormExit(formState.isDirty, isDone);

  function save(status: 'draft' | 'open'): void {
    withdrawing.reset();
    void handleSubmit(
      () =>
        saving.mutate(
          { ...bodyOf(getValues()), status },
          {
            onSuccess: () =>
              toast(
                t(
                  status === 'open' && !isPublished
                    ? 'shops.editor.published'
                    : 'shops.editor.saved',
                ),
              ),
            onError: (error) => showFieldProblems(error, setError),
          },
        ),
      () => toast(t('common.errors.invalid_input'), { tone: 'error' }),
    )();
  }

  async function withdraw(id: string): Promise<void> {
    const confirmed = await confirm({
      title: t('shops.editor.withdrawTitle'),
      message: t('shops.editor.withdrawHint'),
      confirmLabel: t('shops.editor.withdraw'),
      destructive: true,
    });
    if (confirmed) withdrawing.mutate(id, { onSuccess: () => toast(t('shops.editor.withdrawn')) });
  }

  const saveButton = (status: 'draft' | 'open', label: string): ReactElement => (
    <Button
      className="grow"
      variant={status === 'open' ? 'primary' : 'secondary'}
      label={label}
      busy={saving.isPending && saving.variables.status === status}
      disabled={saving.isPending || isAddingPhoto || isDone}
      onPress={() => save(status)}
    />
  );

  return (
    <Screen
      title={t(listing ? 'shops.editor.edit' : 'shops.editor.new')}
      footer={
        <>
          <ErrorNotice error={withdrawing.error ?? saving.error} />
          <View className="flex-row flex-wrap gap-2">
            {!isPublished && saveButton('draft', t('shops.editor.saveDraft'))}
            {saveButton('open', t(isPublished ? 'common.save' : 'shops.editor.publish'))}
          </View>
        </>
      }
    >
      {listing && listing.quantityLeft < listing.quantityTotal && (
        <Notice icon="lock" message={t('shops.editor.locks')} />
      )}
      <ListingFields control={control} />
      {listing && (
        <Button
          variant="danger"
          label={t('shops.editor.withdraw')}
          busy={withdrawing.isPending}
          onPress={() => void withdraw(listing.id)}
        />
      )}
    </Screen>
  );
}
