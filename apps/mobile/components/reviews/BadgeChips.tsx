import { BADGES, type Badge } from '@food-rescue/core/rules/ratings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '@/components/shared/Chip';

interface Props {
  chosen: Badge | undefined;
  onChoose: (badge: Badge | undefined) => void;
}

/** Chooses one badge or none. Place it in a wrapping row. */
export default function BadgeChips({ chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {BADGES.map((badge) => (
        <Chip
          key={badge}
          label={t(`reviews.badge.${badge}`)}
          selected={badge === chosen}
          onPress={() => onChoose(badge === chosen ? undefined : badge)}
        />
      ))}
    </>
  );
}
