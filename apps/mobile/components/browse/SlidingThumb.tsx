import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

export default function SlidingThumb({ offset, style }: { offset: number; style: ViewStyle }): ReactElement {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(offset, { duration: 180 }) }] }), [offset]);
  return <Animated.View style={[style, slide]} />;
}
