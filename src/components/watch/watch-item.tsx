import { type ReactNode, use, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { TARGET_SIZE, useTheme } from '../theme';
import { ScrollContext, type ScrollState } from './scroll-context';

interface WatchItemProps extends Pick<ViewProps, 'onLayout'> {
  children: ReactNode;
}

function ScalingItem({ offset, contentHeight, onLayout, children }: WatchItemProps & ScrollState) {
  const radius = useTheme().height / 2;
  const viewRef = useRef<View>(null);
  const frame = useSharedValue<{ top: number; height: number } | null>(null);

  // An item moves only when another one appears, disappears or resizes, and each changes `contentHeight`.
  useLayoutEffect(() => {
    viewRef.current?.measure((_left, top, _width, height) => frame.set({ top, height }));
  }, [frame, contentHeight]);

  const scalingStyle = useAnimatedStyle(() => {
    const itemFrame = frame.get();
    if (!itemFrame) return { opacity: 1, transform: [{ translateY: 0 }, { scale: 1 }] };
    const centerOffset = itemFrame.top + itemFrame.height / 2 - offset.get() - radius;
    // A tall item keeps its size while a row-high part of it is near the centre.
    const edgeFraction = (Math.abs(centerOffset) - Math.max(0, itemFrame.height - TARGET_SIZE) / 2) / radius;
    const scale = interpolate(edgeFraction, [0.35, 1], [1, 0.7], 'clamp');
    // Moving inwards by the height lost on that side keeps the gap to the next row.
    const translateY = (Math.sign(centerOffset) * itemFrame.height * (scale - 1)) / 2;
    return {
      opacity: interpolate(edgeFraction, [0.55, 1], [1, 0.45], 'clamp'),
      transform: [{ translateY }, { scale }],
    };
  });

  return (
    <View ref={viewRef} collapsable={false} onLayout={onLayout}>
      <Animated.View style={scalingStyle}>{children}</Animated.View>
    </View>
  );
}

/**
 * Shrinks and fades its children towards the edges of a round screen, where it must be a direct child of
 * the scroll content. It has no effect on other screens.
 */
export function WatchItem({ onLayout, children }: WatchItemProps) {
  const { isRound } = useTheme();
  const scrollState = use(ScrollContext);
  if (!scrollState) return children;
  if (!isRound) return <View onLayout={onLayout}>{children}</View>;
  return (
    <ScalingItem {...scrollState} onLayout={onLayout}>
      {children}
    </ScalingItem>
  );
}
