import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { fontFamilyFor } from '@/theme/font-family';
import { colors, textStyles, type ColorName, type TextVariant } from '@/theme/tokens';

// Written out so that Tailwind finds them.
const CLASSES: Record<TextVariant, string> = {
  display: 'type-display',
  title: 'type-title',
  section: 'type-section',
  heading: 'type-heading',
  body: 'type-body',
  label: 'type-label',
  caption: 'type-caption',
  tag: 'type-tag',
};

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export default function Text({
  variant = 'body',
  color,
  className = '',
  style,
  ...rest
}: Props): ReactElement {
  const fontFamily = fontFamilyFor(textStyles[variant].face, rest.children);
  return (
    <NativeText
      className={`${CLASSES[variant]} ${className}`}
      style={[color ? { fontFamily, color: colors[color] } : { fontFamily }, style]}
      {...rest}
    />
  );
}
