import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '@/theme/tokens';
import Text from './Text';

interface Props {
  children: ReactNode;
  title?: string;
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

const LIFT = { boxShadow: shadows.card };

export default function Card({
  children,
  title,
  onPress,
  accessibilityLabel,
  className = '',
  testID,
}: Props): ReactElement {
  const content = (
    <>
      {title !== undefined && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </>
  );
  if (!onPress) {
    return (
      <View className={`surface ${className}`} style={LIFT} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`surface active:opacity-80 ${className}`}
      style={LIFT}
      testID={testID}
    >
      {content}
    </Pressable>
  );
}
