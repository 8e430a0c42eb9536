import type { Category } from '@food-rescue/core/rules/listings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { apiAddress } from '@/lib/api/address';
import { colors } from '@/theme/tokens';
import { tones } from '@/theme/tones';
import CachedImage from './CachedImage';
import { CATEGORY_LOOKS } from './categories';
import Icon from './Icon';

interface Props {
  /** A path on our API. */
  url: string | null | undefined;
  /** Chooses what is drawn while there is no photo; a shop front when left out. */
  category?: Category;
  /** Fetches the card-sized copy. */
  small?: boolean;
  /** Leave out when the text beside the photo says the same. */
  label?: string;
  /** Its size and corners. */
  className: string;
}

export default function Photo({
  url,
  category,
  small = false,
  label,
  className,
}: Props): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>();
  const { icon, tone } = category
    ? CATEGORY_LOOKS[category]
    : ({ icon: 'storefront', tone: 'leaf' } as const);
  return (
    <View
      className={`items-center justify-center overflow-hidden ${className}`}
      style={{ backgroundColor: colors[tones[tone].wash] }}
    >
      {url && url !== failedUrl ? (
        <CachedImage
          uri={apiAddress(small ? `${url}?size=small` : url)}
          label={label}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <Icon name={icon} size={small ? 36 : 64} color={tones[tone].text} />
      )}
    </View>
  );
}
