// moti's main entry also bundles framer-motion, which this animation does not need.
import { useMotify } from 'moti/author';
import type { PropsWithChildren } from 'react';
import Animated from 'react-native-reanimated';

const PULSE = {
  from: { scale: 1.14 },
  animate: { scale: 1 },
  transition: { type: 'timing', duration: 120 },
} as const;

/** Pulses once on mount; change its `key` to repeat. Reanimated skips the animation under reduced motion. */
export function Pulse({ children }: PropsWithChildren) {
  const { style } = useMotify(PULSE);
  return <Animated.View style={style}>{children}</Animated.View>;
}
