import type { ReactElement } from 'react';
import { View } from 'react-native';

const DASHES = Array.from({ length: 22 }, (_, index) => index);

/** The tear line. It is drawn dash by dash because iOS cannot dash one side of a border. */
export default function Perforation(): ReactElement {
  return (
    <View aria-hidden className="h-5 flex-row items-center justify-between">
      <View className="h-5 w-2.5 rounded-r-full bg-field" />
      {DASHES.map((dash) => (
        <View key={dash} className="h-0.5 w-1.5 rounded-full bg-line" />
      ))}
      <View className="h-5 w-2.5 rounded-l-full bg-field" />
    </View>
  );
}
