import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const SPRING = { duration: 500, dampingRatio: 0.55, reduceMotion: ReduceMotion.System };

/** Presses its child onto the ticket like a rubber stamp. */
export default function StampIn({ children }: { children?: ReactNode }): ReactElement {
  const lift = useSharedValue(1);
  useEffect(() => lift.set(withSpring(0, SPRING)), [lift]);
  const style = useAnimatedStyle(
    () => ({
      opacity: Math.min(1, 1 - lift.get()),
      transform: [{ scale: 1 + lift.get() }, { rotate: `${-25 * lift.get()}deg` }],
    }),
    [lift],
  );
  return <Animated.View style={style}>{children}</Animated.View>;
}
