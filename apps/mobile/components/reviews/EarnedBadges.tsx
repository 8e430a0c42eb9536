import type { ShopSummary } from '@food-rescue/core/contract/shops';
import type { Badge } from '@food-rescue/core/rules/ratings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import BadgeEvidence from './BadgeEvidence';
import BadgeTile from './BadgeTile';

export default function EarnedBadges({ shop }: { shop: ShopSummary }): ReactElement | null {
  const [opened, setOpened] = useState<Badge>();
  if (shop.badges.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {shop.badges.map((badge) => (
        <BadgeTile key={badge} badge={badge} onPress={() => setOpened(badge)} />
      ))}
      {opened && (
        <BadgeEvidence shopId={shop.id} badge={opened} onClose={() => setOpened(undefined)} />
      )}
    </View>
  );
}
