import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fontFamilyFor } from '@/theme/font-family';
import { colors } from '@/theme/tokens';
import Icon, { type IconName } from './Icon';
import Text from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  /** In words. */
  error?: string;
  icon?: IconName;
  /** A unit or a button at the end of the box. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export default function Field({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  className = '',
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? 'border-leaf' : 'border-line';
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-control border-[1.5px] pl-4 pr-2 ${error ? 'border-danger' : restingBorder} ${focused ? 'bg-card' : 'bg-field'}`}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-3 text-[16px] web:outline-none ${input.multiline ? 'min-h-24' : 'min-h-[52px]'} ${input.editable === false ? 'text-muted' : 'text-ink'}`}
          style={{ fontFamily: fontFamilyFor('text', input.value) }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
