import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '@/components/shared/Notice';
import QueryView from '@/components/shared/QueryView';
import Screen from '@/components/shared/Screen';
import ListingForm from '@/components/shop/ListingForm';
import { useOwnListings } from '@/lib/queries/shop-editing';
import type { ScreenProps } from '@/navigation/routes';

export default function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>): ReactElement {
  const { t } = useTranslation();
  const { shopId, listingId, copyOf } = route.params;
  const query = useOwnListings(shopId);
  const sourceId = listingId ?? copyOf;
  const source = query.data?.find(({ id }) => id === sourceId);
  if (source || !sourceId) {
    return (
      <ListingForm
        key={sourceId}
        shopId={shopId}
        {...(listingId ? { listing: source } : { like: source })}
      />
    );
  }
  return (
    <Screen title={t('shops.editor.edit')}>
      <QueryView query={query}>{() => <Notice message={t('common.errors.not_found')} />}</QueryView>
    </Screen>
  );
}
