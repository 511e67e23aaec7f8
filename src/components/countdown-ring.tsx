import { motifySvg } from 'moti/svg';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Easing, useReducedMotion } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { useServices } from '../services/services-context';
import type { MeasuredPath } from './arc';
import { useCurrentTime } from './hooks/use-current-time';
import { layout } from './layout';
import { colors } from './theme';

const MotiPath = motifySvg(Path)();

export interface RingShape extends MeasuredPath {
  width: number;
  height: number;
  strokeWidth: number;
}

interface CountdownProps {
  shape: RingShape;
  startedAtMs: number;
  endsAtMs: number;
}

function getStrokeProps({ path, length, strokeWidth }: RingShape, stroke: string) {
  return {
    d: path,
    fill: 'none',
    stroke,
    strokeWidth,
    strokeLinecap: 'round',
    strokeDasharray: [length, length],
  } as const;
}

function getDashOffset({ shape, startedAtMs, endsAtMs }: CountdownProps, nowMs: number): number {
  const elapsedFraction = (nowMs - startedAtMs) / Math.max(1, endsAtMs - startedAtMs);
  return shape.length * Math.min(1, Math.max(0, elapsedFraction));
}

/** One linear animation from mount to `endsAtMs`, which runs on the UI thread. */
function AnimatedStroke(props: CountdownProps) {
  const { clock } = useServices();
  const [animation] = useState(() => ({
    from: { strokeDashoffset: getDashOffset(props, clock.getNowMs()) },
    animate: { strokeDashoffset: props.shape.length },
    transition: {
      type: 'timing',
      duration: props.endsAtMs - clock.getNowMs(),
      easing: Easing.linear,
    } as const,
  }));
  return <MotiPath {...getStrokeProps(props.shape, colors.rest)} {...animation} />;
}

function ContinuousStroke(props: CountdownProps) {
  const { appState } = useServices();
  // Animation time stops while the device sleeps, so each change of app state restarts from the clock.
  const [restartCount, setRestartCount] = useState(0);
  useEffect(() => appState.subscribe(() => setRestartCount((count) => count + 1)), [appState]);
  return <AnimatedStroke key={`${props.endsAtMs} ${props.shape.length} ${restartCount}`} {...props} />;
}

function SteppedStroke(props: CountdownProps) {
  const nowMs = useCurrentTime(props.endsAtMs, 1000);
  return (
    <Path {...getStrokeProps(props.shape, colors.rest)} strokeDashoffset={getDashOffset(props, nowMs)} />
  );
}

/** Fills its parent. The stroke shortens until `endsAtMs`, and is whole and green once `isOver`. */
export function CountdownRing({ isOver, ...props }: CountdownProps & { isOver: boolean }) {
  const RemainingStroke = useReducedMotion() ? SteppedStroke : ContinuousStroke;
  const { shape } = props;
  return (
    <View aria-hidden style={[layout.overlay, layout.ignoreTouches]}>
      <Svg width={shape.width} height={shape.height}>
        <Path {...getStrokeProps(shape, isOver ? colors.accent : colors.control)} />
        {!isOver && <RemainingStroke {...props} />}
      </Svg>
    </View>
  );
}
