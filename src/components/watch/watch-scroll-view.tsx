import { useIsFocused } from 'expo-router';
import { type Ref, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { type ScrollView, type ScrollViewProps, View } from 'react-native';
import Animated, { clamp, useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import { useServices } from '../../services/services-context';
import { useCrown } from '../hooks/use-crown';
import { layout } from '../layout';
import { useTheme } from '../theme';
import { ScrollContext } from './scroll-context';
import { ScrollIndicator } from './scroll-indicator';

/** `offset` lags `scrollTo` by a few frames, so crown events closer than this add to the previous target. */
const TURN_PAUSE_MS = 200;

interface WatchScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView | null>;
  initialOffset?: number;
  /** Hides the indicator until scrolling starts, because a ring occupies the screen's edge. */
  hasEdgeRing?: boolean;
}

/** A full-screen scroll view that follows the crown and shows Wear OS's scroll indicator. */
export function WatchScrollView({
  ref,
  initialOffset = 0,
  hasEdgeRing = false,
  ...props
}: WatchScrollViewProps) {
  const { clock } = useServices();
  const { height } = useTheme();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(scrollViewRef);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollState = useMemo(() => ({ offset, contentHeight }), [offset, contentHeight]);
  const isFocused = useIsFocused();
  const hasInitialOffsetRef = useRef(false);
  const lastTurnRef = useRef({ timeMs: 0, targetOffset: 0 });

  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current);
  // A list that mounts on a covered screen has no layout yet, so it cannot scroll until that screen is shown.
  useLayoutEffect(() => {
    if (!isFocused || hasInitialOffsetRef.current) return;
    hasInitialOffsetRef.current = true;
    scrollViewRef.current?.scrollTo({ y: initialOffset, animated: false });
  }, [scrollViewRef, initialOffset, isFocused]);
  useCrown((deltaDp) => {
    const timeMs = clock.getNowMs();
    const isSameTurn = timeMs - lastTurnRef.current.timeMs < TURN_PAUSE_MS;
    const startOffset = isSameTurn ? lastTurnRef.current.targetOffset : offset.get();
    const targetOffset = clamp(startOffset + deltaDp, 0, contentHeight - height);
    lastTurnRef.current = { timeMs, targetOffset };
    scrollViewRef.current?.scrollTo({ y: targetOffset, animated: false });
  });

  return (
    <View style={layout.fill}>
      <ScrollContext value={scrollState}>
        <Animated.ScrollView
          {...props}
          ref={scrollViewRef}
          showsVerticalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(newWidth, newHeight) => {
            setContentHeight(newHeight);
            props.onContentSizeChange?.(newWidth, newHeight);
          }}
        />
      </ScrollContext>
      {contentHeight > height + initialOffset + 1 && (
        <ScrollIndicator {...scrollState} isHiddenAtTop={hasEdgeRing} />
      )}
    </View>
  );
}
