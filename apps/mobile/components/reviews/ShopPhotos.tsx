import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import Photo from '@/components/shared/Photo';

export default function ShopPhotos({ urls }: { urls: string[] }): ReactElement {
  if (urls.length < 2) return <Photo url={urls[0]} className="h-40 rounded-card" />;
  return (
    <ScrollView horizontal tabIndex={0} className="grow-0" contentContainerClassName="gap-2">
      {urls.map((url) => (
        <Photo key={url} url={url} className="h-40 w-64 rounded-card" />
      ))}
    </ScrollView>
  );
}
