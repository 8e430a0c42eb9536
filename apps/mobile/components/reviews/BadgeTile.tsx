import type { Badge } from '@food-rescue/core/rules/ratings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Icon from '@/components/shared/Icon';
import Text from '@/components/shared/Text';
import Emblem from './Emblem';

interface Props {
  badge: Badge;
  /** Leave out for a tile that opens something. */
  checked?: boolean;
  onPress: () => void;
}

/** Two fit in a wrapping row. */
export default function BadgeTile({ badge, checked, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t(`reviews.badge.${badge}`);
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      className={`min-h-16 grow basis-[45%] flex-row items-center gap-2 rounded-control border-[1.5px] p-2.5 active:opacity-70 ${checked ? 'border-leaf bg-leaf-wash' : 'border-line bg-card'}`}
    >
      <Emblem badge={badge} size={36} />
      <Text variant="label" className="flex-1">
        {label}
      </Text>
      {checked && <Icon name="check-circle" size={18} color="leaf" />}
      {checked === undefined && <Icon name="chevron-right" size={18} color="muted" />}
    </Pressable>
  );
}
