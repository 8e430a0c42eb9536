import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { shadows, type ColorName } from '@/theme/tokens';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** `raised` is for a button over a photo or a map. */
  variant?: 'plain' | 'filled' | 'raised';
  disabled?: boolean;
}

const GROUNDS = { plain: '', filled: 'bg-field', raised: 'bg-card' };

export default function IconButton({
  icon,
  label,
  onPress,
  color = 'ink',
  variant = 'plain',
  disabled = false,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${GROUNDS[variant]} ${disabled ? 'opacity-30' : ''}`}
      style={variant === 'raised' ? { boxShadow: shadows.floating } : undefined}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
