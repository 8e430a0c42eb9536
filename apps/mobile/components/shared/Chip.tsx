import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Icon, { type IconName } from './Icon';
import Text from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that acts rather than toggles. */
  selected?: boolean;
  /** `radio` for one of a set, inside a view with the role `radiogroup`. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** Drawn 36 high inside a 44-point target, so wrapped rows need no vertical gap. */
export default function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  disabled = false,
  accessibilityLabel = label,
}: Props): ReactElement {
  const color = selected ? 'white' : 'body';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-w-11 max-w-full py-1 active:opacity-70 ${disabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${selected ? 'border-leaf bg-leaf' : 'border-line bg-card'}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
