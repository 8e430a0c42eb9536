import type { ReactElement } from 'react';
import type { CachedImageProps } from './CachedImage';

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

export default function CachedImage({ uri, label = '', onError }: CachedImageProps): ReactElement {
  return <img key={uri} src={uri} alt={label} decoding="async" onError={onError} style={FILL} />;
}
