import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { shadows, type ColorName } from '@/theme/tokens';
import Icon, { type IconName } from './Icon';
import Spinner from './Spinner';
import Text from './Text';

const VARIANTS = {
  primary: { ground: 'bg-leaf', text: 'white' },
  pay: { ground: 'bg-crust', text: 'white' },
  secondary: { ground: 'bg-leaf-wash', text: 'leaf-deep' },
  outline: { ground: 'border border-line bg-card', text: 'ink' },
  quiet: { ground: '', text: 'leaf' },
  danger: { ground: 'bg-danger-wash', text: 'danger' },
} as const satisfies Record<string, { ground: string; text: ColorName }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** When the visible label is not enough on its own. */
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  className = '',
  testID,
}: Props): ReactElement {
  const { ground, text } = disabled
    ? ({ ground: variant === 'quiet' ? '' : 'bg-line', text: 'muted' } as const)
    : VARIANTS[variant];
  const shape = size === 'large' ? 'min-h-14 rounded-control px-5' : 'min-h-11 rounded-tile px-3.5';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-75 ${shape} ${ground} ${className}`}
      style={variant === 'pay' && !disabled ? { boxShadow: shadows.pay } : undefined}
    >
      {busy ? <Spinner color={text} /> : icon && <Icon name={icon} color={text} />}
      <Text
        variant={size === 'large' ? 'heading' : 'label'}
        color={text}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
