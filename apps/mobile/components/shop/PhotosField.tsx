import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/shared/Button';
import ErrorNotice from '@/components/shared/ErrorNotice';
import IconButton from '@/components/shared/IconButton';
import Photo from '@/components/shared/Photo';
import { pickPhoto, type PhotoSource } from '@/lib/device/photo-picker';
import { uploadPhoto } from '@/lib/queries/shop-editing';
import { toast } from '@/stores/feedback';

/** A form waits for mutations with this key before it can be saved. */
export const ADDING_PHOTO = ['adding-photo'];

interface Props {
  urls: string[];
  most: number;
  onChange: (urls: string[]) => void;
}

export default function PhotosField({ urls, most, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const adding = useMutation({
    mutationKey: ADDING_PHOTO,
    mutationFn: async (source: PhotoSource) => {
      const { base64, isDenied } = await pickPhoto(source);
      if (isDenied) toast(t('shops.photo.denied'), { tone: 'error' });
      return base64 ? uploadPhoto(base64) : null;
    },
    onSuccess: (url) => url && onChange([...urls, url]),
  });
  return (
    <View className="gap-2">
      {urls.map((url) => (
        <View key={url}>
          <Photo url={url} small className="h-40 rounded-control" />
          <View className="absolute right-2 top-2">
            <IconButton
              icon="close"
              variant="raised"
              label={t('shops.photo.remove')}
              onPress={() => onChange(urls.filter((kept) => kept !== url))}
            />
          </View>
        </View>
      ))}
      {urls.length < most && (
        <View className="flex-row flex-wrap gap-2">
          {(['camera', 'library'] as const).map((source) => (
            <Button
              key={source}
              variant="secondary"
              size="small"
              className="grow"
              label={t(`shops.photo.${source}`)}
              busy={adding.isPending && adding.variables === source}
              disabled={adding.isPending}
              onPress={() => adding.mutate(source)}
            />
          ))}
        </View>
      )}
      <ErrorNotice error={adding.error} />
    </View>
  );
}
