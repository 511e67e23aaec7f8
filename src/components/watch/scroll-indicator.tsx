import Animated, { interpolate, useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { createArcPath } from '../arc';
import { layout } from '../layout';
import { colors, useTheme } from '../theme';
import type { ScrollState } from './scroll-context';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const EDGE_INSET = 3;
const STRAIGHT_TRACK_LENGTH = 56;
const MIN_THUMB_FRACTION = 0.2;

export function ScrollIndicator({
  offset,
  contentHeight,
  isHiddenAtTop,
}: ScrollState & { isHiddenAtTop: boolean }) {
  const { width, height, isRound } = useTheme();
  const { path, length } = isRound
    ? createArcPath({ center: width / 2, radius: width / 2 - EDGE_INSET, startDegrees: 75, sweepDegrees: 30 })
    : {
        path: `M ${width - EDGE_INSET} ${(height - STRAIGHT_TRACK_LENGTH) / 2} v ${STRAIGHT_TRACK_LENGTH}`,
        length: STRAIGHT_TRACK_LENGTH,
      };
  const thumbLength = length * Math.max(MIN_THUMB_FRACTION, height / contentHeight);

  const thumbProps = useAnimatedProps(() => ({
    strokeDashoffset: interpolate(
      offset.get(),
      [0, contentHeight - height],
      [0, thumbLength - length],
      'clamp',
    ),
  }));
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: isHiddenAtTop ? interpolate(offset.get(), [0, height / 4], [0, 1], 'clamp') : 1,
  }));

  const strokeProps = { d: path, fill: 'none', strokeWidth: 3, strokeLinecap: 'round' } as const;
  return (
    <Animated.View aria-hidden style={[layout.overlay, layout.ignoreTouches, visibilityStyle]}>
      <Svg width={width} height={height}>
        <Path {...strokeProps} stroke={colors.muted} />
        <AnimatedPath
          {...strokeProps}
          stroke={colors.text}
          strokeDasharray={[thumbLength, length]}
          animatedProps={thumbProps}
        />
      </Svg>
    </Animated.View>
  );
}
