import type { ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '@/components/shared/Icon';

const SIZE = 44;
// The icon's tip is a twelfth of its height above its lower edge.
const LIFT = 2 * (SIZE / 2 - SIZE / 12);

/** A pin whose tip marks the middle of the map beneath it. */
export default function CentrePin(): ReactElement {
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{ pointerEvents: 'none', paddingBottom: LIFT }}
    >
      <Icon name="place" size={SIZE} color="leaf" />
    </View>
  );
}
