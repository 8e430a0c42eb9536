import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface CachedImageProps {
  uri: string;
  label?: string;
  onError: () => void;
}

/** Fills its parent. */
export default function CachedImage({ uri, label, onError }: CachedImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      accessible={label !== undefined}
      accessibilityLabel={label}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
