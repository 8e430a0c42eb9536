import type { ReactElement } from 'react';
import { Image } from 'react-native';
import icon from '@/assets/icon.png';

export default function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={icon}
      alt=""
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    />
  );
}
