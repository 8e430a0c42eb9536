import type { PackCredits } from '@food-rescue/core/rules/geo-pack';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Text from '@/components/shared/Text';

/** These publishers ask for a link on the map itself. */
const CREDITED_ON_MAP = [
  { name: '© OpenMapTiles', url: 'https://openmaptiles.org/' },
  { name: '© OpenStreetMap contributors', url: 'https://www.openstreetmap.org/copyright' },
];

export default function MapCredit({ credits }: { credits: PackCredits }): ReactElement {
  const owed = CREDITED_ON_MAP.filter(({ url }) =>
    credits.sources.some((source) => source.includes(url)),
  );
  return (
    <View className="absolute left-0 top-0 flex-row" style={{ pointerEvents: 'box-none' }}>
      {owed.map(({ name, url }) => (
        <Pressable
          key={url}
          role="link"
          onPress={() => void openURL(url)}
          className="h-11 active:opacity-60"
        >
          <Text
            variant="caption"
            color="body"
            maxFontSizeMultiplier={1.2}
            className="bg-card/80 px-1 !text-[10px]"
          >
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
